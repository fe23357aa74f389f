title_pl: Stacja kolejowa Elbląg
title_en: Elbląg railway station
type_pl: Stacja kolejowa
type_en: Railway station
category_id: station
municipality_id: elblag
locality: Elbląg
lat: 54.1509
lon: 19.41619
accuracy_m: 30
description_pl: >-
  Dworzec leży na południowy wschód od Starego Miasta, niecałe dwa kilometry od katedry i
  przystani, z której odpływają statki na pochylnie.
description_en: >-
  The station is south-east of the Old Town, less than two kilometres from the cathedral and from
  the landing for boats to the inclined planes.
sources:
  - PLRailMap
