title_pl: Pochylnia Kąty
title_en: Kąty inclined plane
type_pl: Pochylnia
type_en: Inclined plane
category_id: monument
municipality_id: paslek
locality: Kąty
lat: 53.99671
lon: 19.61167
accuracy_m: 30
artwork: inclined-plane
diagram: inclined-plane
description_pl: >-
  Kąty to druga pochylnia od góry i jedna z czterech, które ruszyły w 1860 roku. Statek pokonuje
  tu blisko 19 metrów wysokości, jadąc około 400 metrów po szynach. Napęd zapewnia koło wodne.

  Nikt się nie spieszy: wózek, długi na mniej więcej 20 metrów i szeroki na trzy, toczy się wolniej,
  niż idzie piechur. Kamienie na brzegach kanału między Kątami a Buczyńcem to pamiątka po bobrach,
  które przez pewien czas skutecznie utrudniały tu żeglugę.
description_en: >-
  Kąty is the second plane from the top, and one of the four that started work in 1860. Boats rise
  or fall almost 19 metres here, on about 400 metres of rails, and a water wheel does the hauling.

  Nothing is hurried: the carriage, some 20 metres long and three wide, rolls along at less than
  walking pace. The stones on the canal’s banks between here and Buczyniec are a reminder of the
  beavers that, for a time, made life hard for the boats.
key_figures:
  - label_pl: Różnica poziomów
    label_en: Rise
    value_pl: 18,9 m
    value_en: 18.9 m
  - label_pl: Długość torów
    label_en: Track
    value_pl: ok. 404 m
    value_en: c. 404 m
  - label_pl: Rok otwarcia
    label_en: Opened
    value_pl: '1860'
    value_en: '1860'
sources:
  - odtur.pl/atrakcje/buczyniec-kanal-elblaski-pochylnia-buczyniec-53062.html
  - pochylnie.pl/olesnica
  - odtur.pl, art. 53066
  - kanalelblaski.eu, art. 1557
  - kanalelblaski.eu, art. 1561
  - skipper-bootshandel.de/?p=15520
  - portel.pl, art. 119035
  - OpenStreetMap
