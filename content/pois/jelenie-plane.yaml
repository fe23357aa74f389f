title_pl: Pochylnia Jelenie
title_en: Jelenie inclined plane
type_pl: Pochylnia
type_en: Inclined plane
category_id: monument
municipality_id: rychliki
locality: Jelonki
lat: 54.03397
lon: 19.58103
accuracy_m: 30
artwork: inclined-plane
diagram: inclined-plane
description_pl: >-
  Pod względem wysokości pochylnia Jelenie ustępuje tylko Oleśnicy: statek wznosi się tu lub opada o
  prawie 22 metry, na torach długości 433 metrów. W 1860 roku była to najniżej położona z czterech
  pochylni, a dalszą drogę ku jezioru Druzno otwierało pięć śluz.

  Całość obsługują dwie osoby i jedno koło wodne. Na dźwięk gongu wózek rusza z prędkością około
  dwóch kilometrów na godzinę, a przeprawa trwa od kwadransa do pół godziny. Tutaj kończy się rejs
  szlakiem czterech pochylni, który wyrusza z Buczyńca.
description_en: >-
  Only Oleśnica is taller than Jelenie, where boats rise or fall almost 22 metres on 433 metres of
  track. In 1860 this was the last of four planes on the way down, and five locks took boats the
  rest of the way to Lake Druzno.

  Two operators and one water wheel run the whole thing. At the sound of the gong the carriage
  moves off at about two kilometres an hour, and the passage takes between fifteen minutes and
  half an hour. The four-plane cruise from Buczyniec ends here.
key_figures:
  - label_pl: Różnica poziomów
    label_en: Rise
    value_pl: 22,0 m
    value_en: 22.0 m
  - label_pl: Długość torów
    label_en: Track
    value_pl: 433 m
    value_en: 433 m
  - label_pl: Rok otwarcia
    label_en: Opened
    value_pl: '1860'
    value_en: '1860'
sources:
  - portel.pl, art. 119035
  - kanalelblaski.eu, art. 1557
  - hueddersen.photography/essays/der-oberlaendische-kanal/
  - dziennikelblaski.pl, art. 1145579
  - OpenStreetMap
