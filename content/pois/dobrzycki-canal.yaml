title_pl: Kanał Dobrzycki
title_en: Dobrzycki Canal
type_pl: Średniowieczny kanał
type_en: Medieval canal
category_id: monument
municipality_id: zalewo
locality: Dobrzyki
lat: 53.8115
lon: 19.59316
accuracy_m: 30
description_pl: >-
  Ten niepozorny przekop to najstarszy żeglowny kanał w Polsce. Powstał w latach trzydziestych
  czternastego wieku, ponad pięćset lat przed rozpoczęciem budowy Kanału Elbląskiego.

  Wykopali go sami mieszczanie z Zalewa, za zgodą Krzyżaków. Ich miasto, lokowane w 1305 roku,
  leżało nad jeziorem Ewingi, na uboczu wodnych szlaków. Około 750 metrów przekopu zmieniło
  wszystko: łodzie z drewnem i zbożem mogły odtąd ruszać przez Jeziorak do Iławy, a rzekami aż nad
  Bałtyk.

  W dziewiętnastym wieku średniowieczny przekop stał się częścią nowego systemu wodnego, a lustro
  jeziora Ewingi obniżono o około 30 centymetrów, do poziomu Jezioraka. Dziś kanał ma nieco ponad
  dwa i pół kilometra i służy żeglarzom oraz kajakarzom. W Dobrzykach warto zobaczyć
  czternastowieczny kościół i replikę kamiennego mostu, zbudowaną w 2009 roku.
description_en: >-
  This modest cut is the oldest navigable canal in Poland. It was dug in the 1330s, more than five
  hundred years before work began on the Elbląg Canal.

  The townspeople of Zalewo dug it themselves, with the consent of the Teutonic Knights. Their town,
  chartered in 1305, stood on Lake Ewingi, away from the water routes. A cut of about 750 metres
  changed everything: boats laden with timber and grain could now cross Lake Jeziorak to Iława, and
  follow the rivers to the Baltic.

  In the nineteenth century the medieval channel became part of the new canal system, and Lake
  Ewingi was lowered by about 30 centimetres to the level of Jeziorak. Today the canal is a little
  over two and a half kilometres long, and belongs to sailors and paddlers. At Dobrzyki, look for
  the fourteenth-century church and the replica of a stone bridge, built in 2009.
key_figures:
  - label_pl: Długość
    label_en: Length
    value_pl: ok. 2,6 km
    value_en: c. 2.6 km
  - label_pl: Powstał
    label_en: Dug
    value_pl: XIV w.
    value_en: 14th c.
sources:
  - rp.pl/Turystyka/303289909-Oczyszcza-kanal-dla-zeglarzy.html
  - dobrzyki.pl/dobrzyki/113.html
  - historia.bibliotekaelblaska.pl/haslo/zalewo
  - docplayer.pl/53349583-Rys-1-polozenie-kanalu-dobrzyckiego-wsrod-jezior-oberlandu.html
  - zalewo.pl/index.php/component/k2/itemlist/category/18-turystyka
  - cyfrowewm.pl/obiekt/731/pochylnia-caluny-nowe
  - petlazulawska.pl/2023/04/25/komunikat-nawigacyjny-nr-12-2023/
  - OpenStreetMap
