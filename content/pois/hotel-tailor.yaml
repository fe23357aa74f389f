title_pl: Tailor Hotel w Morągu
title_en: Tailor Hotel, Morąg
type_pl: Hotel
type_en: Hotel
category_id: hotel
municipality_id: morag
locality: Morąg
lat: 53.9152
lon: 19.92723
accuracy_m: 1000
is_approximate: true
address: Tailor Hotel, Morąg
website: https://tailorhotel.pl
description_pl: >-
  Hotel w Morągu, mieście z gotyckim ratuszem, zamkiem i pałacem Dohnów.
description_en: >-
  A hotel in Morąg, a town with a Gothic town hall, a castle and the Dohna Palace.
sources:
  - tailorhotel.pl/index.php/en/monuments-of-morag/
  - GUGiK PRNG
