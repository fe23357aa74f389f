title_pl: Czulpa, dawna siedziba Steenkego
title_en: Czulpa, site of Steenke’s home
type_pl: Miejsce historyczne
type_en: Historic site
category_id: monument
municipality_id: maldyty
locality: Małdyty
lat: 53.90346
lon: 19.74668
accuracy_m: 500
is_approximate: true
address: Czulpa, gmina Małdyty
description_pl: >-
  W Czulpie nad Rudą Wodą, tuż pod Małdytami, Georg Jacob Steenke mieszkał i pracował aż do
  emerytury w 1875 roku. Stąd zarządzano kanałem do początku dwudziestego wieku, kiedy inspekcję
  wodną przeniesiono do Ostródy. Dom inżyniera nie zachował się: spłonął tuż po drugiej wojnie
  światowej.
description_en: >-
  Georg Jacob Steenke lived and worked at Czulpa, on Lake Ruda Woda just outside Małdyty, until he
  retired in 1875. The canal was run from here until the early twentieth century, when its
  inspectorate moved to Ostróda. The engineer’s house is gone: it burned just after the Second World
  War.
sources:
  - kanalelblaski.eu, "Dom Steenkego w Czulpie"
  - oberlandkanal.info.pl/willa-georga-jacoba-steenke-w-czulpie
  - kanalelblaski.eu, art. 1566
  - kanalelblaski.eu/?start=45
  - GUGiK PRNG
