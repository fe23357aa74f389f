title_pl: Bulwar Zygmunta Augusta w Elblągu
title_en: Zygmunt August Boulevard, Elbląg
type_pl: Nabrzeże
type_en: Riverside quay
category_id: heritage
municipality_id: elblag
locality: Elbląg
lat: 54.1586
lon: 19.3926
accuracy_m: 150
is_approximate: true
address: Bulwar Zygmunta Augusta, Elbląg
artwork: port
description_pl: >-
  Spacerowe nabrzeże rzeki Elbląg, ujęte między dwa mosty zwodzone, o krok od katedry. W pobliżu
  cumują statki, które wyruszają przez jezioro Druzno ku pochylniom.
description_en: >-
  The Old Town’s quay on the Elbląg river runs between two drawbridges, a few steps from the
  cathedral. Close by, boats set off across Lake Druzno for the inclined planes.
sources:
  - odtur.pl, art. 53066
  - erasmuspoland.pl/2020/03/18/5-unknown-poland-kanal-elblaski/
  - OpenStreetMap
