title_pl: Przystań pasażerska w Buczyńcu
title_en: Buczyniec passenger port
type_pl: Przystań pasażerska
type_en: Passenger port
category_id: port
municipality_id: paslek
locality: Buczyniec
lat: 53.977
lon: 19.6182
accuracy_m: 150
is_approximate: true
address: Pochylnia Buczyniec, Buczyniec
website: https://www.zegluga.com.pl
artwork: canal
description_pl: >-
  Przystań na górnym stanowisku pochylni. Stąd statki Żeglugi Ostródzko-Elbląskiej płyną przez
  pięć pochylni do Elbląga oraz w krótsze rejsy do Oleśnicy i Jeleni. Rozkład podaje strona
  przewoźnika.
description_en: >-
  The landing at the top of the inclined plane. From here the boats of Żegluga Ostródzko-Elbląska
  descend all five planes to Elbląg, or make shorter trips to Oleśnica and Jelenie. The timetable
  is on the operator’s website.
sources:
  - zalewwislany.pl/node/2380/137
  - dziennikelblaski.pl, art. 1145579
  - OpenStreetMap
