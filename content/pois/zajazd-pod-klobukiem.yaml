title_pl: Zajazd pod Kłobukiem w Małdytach
title_en: Zajazd pod Kłobukiem, Małdyty
type_pl: Zajazd
type_en: Inn
category_id: food
municipality_id: maldyty
locality: Małdyty
lat: 53.91978
lon: 19.74521
accuracy_m: 1500
is_approximate: true
address: Zajazd pod Kłobukiem, Małdyty
description_pl: >-
  Zajazd z kuchnią regionalną zajmuje dawne biura Georga Jacoba Steenkego, twórcy Kanału
  Elbląskiego.
description_en: >-
  This inn serves regional food in the former offices of Georg Jacob Steenke, the creator of the
  Elbląg Canal.
sources:
  - kanalelblaski.eu, art. 1562
  - podrozepokulturze.pl/2019/08, "Kraina Kanału Elbląskiego"
  - GUGiK PRNG
