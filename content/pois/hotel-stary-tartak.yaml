title_pl: Hotel Stary Tartak w Iławie
title_en: Hotel Stary Tartak, Iława
type_pl: Hotel
type_en: Hotel
category_id: hotel
municipality_id: ilawa
locality: Iława
lat: 53.5985
lon: 19.5525
accuracy_m: 1000
is_approximate: true
address: Hotel Stary Tartak, Iława
description_pl: >-
  Hotel ze strefą spa nad Jeziorakiem. Do centrum Iławy można dojść spacerem wzdłuż brzegu.
description_en: >-
  A hotel with a spa on Lake Jeziorak. The centre of Iława is a stroll away along the shore.
sources:
  - abite.pl/?p=454
