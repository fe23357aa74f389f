title_pl: Folwark Karczemka
title_en: Folwark Karczemka
type_pl: Noclegi
type_en: Lodging
category_id: hotel
municipality_id: maldyty
locality: Karczemka
lat: 53.94398
lon: 19.69564
accuracy_m: 500
is_approximate: true
address: Karczemka, gmina Małdyty
description_pl: >-
  Noclegi w osadzie Karczemka, między Małdytami a pochylnią Buczyniec.
description_en: >-
  A place to stay in the hamlet of Karczemka, between Małdyty and the Buczyniec inclined plane.
sources:
  - podrozepokulturze.pl/2019/08, "Kraina Kanału Elbląskiego"
  - GUGiK PRNG
