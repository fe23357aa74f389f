title_pl: Zamek w Ostródzie
title_en: Ostróda Castle
type_pl: Zamek krzyżacki
type_en: Teutonic castle
category_id: heritage
municipality_id: ostroda
locality: Ostróda
lat: 53.70344
lon: 19.96121
accuracy_m: 50
address: ul. Mickiewicza 22, Ostróda
description_pl: >-
  Przez kilka tygodni z tego zamku rządzono połową Europy. Po krwawej bitwie pod Pruską Iławą
  zatrzymał się tu Napoleon i mieszkał od 21 lutego do 1 kwietnia 1807 roku. Obraz upamiętniający
  jego pobyt w Ostródzie trafił do Wersalu.

  Warownia jest o wiele starsza. Krzyżacy wznieśli ją w drugiej połowie czternastego wieku jako
  siedzibę komtura, na wyspie między ramionami Drwęcy. Miała cztery ceglane skrzydła, dziedziniec
  i most zwodzony. Spalili ją Litwini, a po bitwie pod Grunwaldem na krótko przeszła w polskie
  ręce.

  Kolejne nieszczęście przyszło w 1788 roku. Pożar miasta dosięgnął wtedy zamkowego składu prochu,
  a wybuch zniszczył całe skrzydło wschodnie. Nigdy go nie odbudowano, dlatego dziedziniec jest
  zabudowany tylko z trzech stron. Po zniszczeniach drugiej wojny światowej zamek odrestaurowano.
  Dziś gospodarzą w nim muzeum, centrum kultury, galeria i biblioteka.
description_en: >-
  For a few weeks, half of Europe was ruled from this castle. Napoleon came here after the bloody
  battle of Eylau, and stayed from 21 February to 1 April 1807. A painting of his time in Ostróda
  found its way to Versailles.

  The stronghold is far older. The Teutonic Knights raised it in the second half of the fourteenth
  century as the seat of a commander, on an island between two arms of the Drwęca river. It had
  four brick wings, a courtyard and a drawbridge. The Lithuanians burned it, and after the battle
  of Grunwald it was briefly in Polish hands.

  Disaster struck in 1788, when a fire in the town reached the castle’s gunpowder store and the
  blast destroyed the entire east wing. It was never rebuilt, which is why only three wings
  enclose the courtyard. Restored after the Second World War, the castle is now home to a museum,
  a cultural centre, a gallery and a library.
key_figures:
  - label_pl: Początek budowy
    label_en: Begun
    value_pl: ok. 1350
    value_en: c. 1350
  - label_pl: Pobyt Napoleona
    label_en: Napoleon’s stay
    value_pl: '1807'
    value_en: '1807'
sources:
  - muzeumwostrodzie.pl/zamek-w-ostrodzie/
  - warownie.pl/2022/05/ostroda/
  - polskiemiastawfotografii.blogspot.com/2010/10/ostroda.html
  - willkommeninpolen.de/tourismus/gotische-burgen-entlang-der-routen-des-napoleonischen-heeres/12/
  - wyprawomaniak.pl/?p=96939
  - pl.wikipedia.org/wiki/Zamek_krzyżacki_w_Ostródzie
