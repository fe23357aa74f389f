title_pl: Rezerwat Sosny Taborskie
title_en: Tabórz Pines reserve
type_pl: Rezerwat przyrody
type_en: Nature reserve
category_id: nature
municipality_id: lukta
locality: Tabórz
lat: 53.775
lon: 20.02167
accuracy_m: 500
is_approximate: true
address: Tabórz, gmina Łukta
description_pl: >-
  Proste jak świece i wysokie na około 40 metrów sosny z Taborza były wymarzonym drewnem na maszty
  żaglowców. Między innymi po to, by spławiać je nad Bałtyk, zbudowano Kanał Elbląski.

  Sędziwe drzewa mają około 250 lat, a od 1957 roku chroni je rezerwat o powierzchni 95 hektarów.
  Z parkingu w Taborzu prowadzi przez las pętla długości niespełna półtora kilometra, z
  czternastoma tablicami przyrodniczymi.
description_en: >-
  Straight as arrows and about 40 metres tall, the pines of Tabórz made ideal masts for sailing
  ships. Getting them to the Baltic was one of the reasons for building the Elbląg Canal.

  The old trees have stood for some 250 years, and since 1957 a reserve of 95 hectares has
  protected them. From the car park at Tabórz a loop of just under a kilometre and a half leads
  through the forest, past fourteen information boards.
key_figures:
  - label_pl: Wysokość sosen
    label_en: Height
    value_pl: ok. 40 m
    value_en: c. 40 m
  - label_pl: Wiek sosen
    label_en: Age
    value_pl: ok. 250 lat
    value_en: c. 250 years
  - label_pl: Rezerwat od
    label_en: Reserve since
    value_pl: '1957'
    value_en: '1957'
sources:
  - milomlyn.olsztyn.lasy.gov.pl/-sosny-taborskie-
  - pojezierzeilawskie.pl/sosny-taborskie/
  - dziennikzwiazkowy.com/reportaze-2/150-lat-kanau-ostrodzko-elblskiego/
  - pl.wikipedia.org/wiki/Rezerwat_przyrody_Sosny_Taborskie
