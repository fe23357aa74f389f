title_pl: Jeziorak
title_en: Lake Jeziorak
type_pl: Jezioro
type_en: Lake
category_id: nature
municipality_id: gmina-ilawa
locality: Siemiany
lat: 53.72312
lon: 19.613
accuracy_m: 2000
is_approximate: true
address: Siemiany, gmina Iława
artwork: lake
description_pl: >-
  Najdłuższe jezioro w Polsce ciągnie się przez ponad 27 kilometrów. Wypełnia wąską polodowcową
  rynnę, która zaczyna się w samym środku Iławy i biegnie na północ, między wysokimi, zalesionymi
  brzegami. Na wysokości Siemian jezioro się rozszerza, a z wody wyrastają wyspy.

  Dla Kanału Elbląskiego Jeziorak był miarą wszystkiego. To do jego poziomu budowniczowie obniżyli
  inne jeziora na szlaku, niektóre o ponad pięć metrów. Dzięki temu z Iławy aż do pochylni w
  Buczyńcu płynie się bez jednej śluzy. Droga na kanał prowadzi przez zatokę Kraga i jezioro
  Dauby, a na północy średniowieczny Kanał Dobrzycki wiedzie do Zalewa.

  Żeglarze i kajakarze znajdą tu przystanie, leśne biwaki i dużo ciszy. Czytelnicy zaś rozpoznają
  scenerię przygód Pana Samochodzika: ich autor, Zbigniew Nienacki, mieszkał w pobliskim
  Jerzwałdzie.
description_en: >-
  Poland’s longest lake stretches for more than 27 kilometres. It fills a narrow glacial trough
  that begins in the very centre of Iława and winds north between high, wooded shores. Near
  Siemiany it opens out, and islands rise from the water.

  For the Elbląg Canal, Jeziorak was the measure of all things. The builders lowered the other
  lakes on the route to match its level, some by more than five metres. That is why you can sail
  from Iława all the way to the inclined plane at Buczyniec without passing a single lock. The way
  to the canal leads through Kraga bay and Lake Dauby, while in the north the medieval Dobrzycki
  Canal runs on to Zalewo.

  Sailors and paddlers will find marinas, forest campsites and a great deal of quiet. Polish
  readers know these shores from the adventures of Pan Samochodzik, whose author, Zbigniew
  Nienacki, lived close by in Jerzwałd.
key_figures:
  - label_pl: Długość
    label_en: Length
    value_pl: 27,45 km
    value_en: 27.45 km
  - label_pl: Co do wielkości
    label_en: By area
    value_pl: 6. w Polsce
    value_en: 6th in Poland
sources:
  - pojezierzeilawskie.pl/jeziorak/
  - cyfrowewm.pl/obiekt/731/pochylnia-caluny-nowe
  - dobrzyki.pl/dobrzyki/113.html
  - nienacki.com
  - gazetaolsztynska.pl, art. 847056
  - pl.wikipedia.org/wiki/Jeziorak
