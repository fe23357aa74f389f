title_pl: Jezioro, które było zatoką
title_en: The lake that used to be a bay
lat: 54.11232
lon: 19.43473
text_pl: >-
  Tysiąc lat temu Druzno nie było osobnym jeziorem. Stanowiło część Zalewu Wiślanego i przypływały
  tu statki prosto z morza. Potem rzeki, rok po roku, nanosiły muł, aż odcięły zatokę od reszty
  wód. Dzieła dokończyły trzciny i ludzie z łopatami.

  Jezioro wciąż zarasta i jest tak płytkie, że przyrodnicy nazywają je czasem stawo-jeziorem.
  Nawet jego wielkość zależy od pogody, bo wiatr raz wpędza tu wodę, a raz ją wypędza. Dlatego
  statek nie płynie, którędy chce. Trzyma się pogłębionego toru, czyli niewidzialnego kanału
  ukrytego w środku jeziora.
text_en: >-
  A thousand years ago, Druzno was not a lake of its own. It was part of the Vistula Lagoon, and
  ships sailed in straight from the sea. Then, year after year, the rivers brought silt until the
  bay was cut off. Reeds, and people with spades, did the rest.

  The lake is still filling with reeds, and it is so shallow that naturalists sometimes call it a
  pond-lake. Even its size depends on the weather, as the wind drives water in and out. That is
  why a boat cannot wander here. It keeps to a dredged channel: an invisible canal, hidden in the
  middle of the lake.
sources:
  - https://kezk.bio.ug.edu.pl/index.php?mod=1&sub=229
  - https://portel.pl/wiadomosci/nocki-rosiczki-i-jelenie/5407
  - https://pl.wikivoyage.org/wiki/Rezerwat_przyrody_Jezioro_Drużno
