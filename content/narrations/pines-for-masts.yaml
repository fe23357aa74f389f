title_pl: Sosny, które poszły w morze
title_en: The pines that went to sea
lat: 53.83176
lon: 19.81674
text_pl: >-
  Jednym z powodów, dla których powstał ten kanał, było pewne drzewo. W lasach koło Taborza rosną
  sosny wyjątkowo proste i smukłe, wysokie na mniej więcej czterdzieści metrów. Trudno o lepszy
  materiał na maszty żaglowców.

  Kłopot w tym, że las rósł tutaj, a stocznie stały nad morzem. Spróbujcie przewieźć furmanką, po
  piaszczystej drodze, pień dłuższy niż dwa autobusy. Woda niesie taki ciężar bez wysiłku. Kanałem
  sosny płynęły więc do Elbląga, a stamtąd do Gdańska. Drzewo, które przez dwieście lat nie
  ruszyło się z miejsca, mogło na starość zwiedzić pół świata.
text_en: >-
  One of the reasons for this canal was a tree. In the forests near Tabórz grow pines that are
  unusually straight and slender, and about forty metres tall. There could hardly be better timber
  for the masts of sailing ships.

  The trouble was that the forest stood here and the shipyards by the sea. Try taking a trunk
  longer than two buses along a sandy road by horse and cart. Water carries such a load with no
  effort at all. So the pines floated along the canal to Elbląg, and on to Gdańsk. A tree that had
  not moved for two hundred years could see half the world in its old age.
sources:
  - https://dziennikzwiazkowy.com/reportaze-2/150-lat-kanau-ostrodzko-elblskiego/
  - https://pojezierzeilawskie.pl/sosny-taborskie/
