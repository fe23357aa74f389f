title_pl: Tawerna Kaper w Iławie
title_en: Tawerna Kaper, Iława
type_pl: Tawerna
type_en: Tavern
category_id: food
municipality_id: ilawa
locality: Iława
lat: 53.5977
lon: 19.5572
accuracy_m: 700
is_approximate: true
address: Tawerna Kaper, Iława
description_pl: >-
  Tawerna w Iławie, na południowym krańcu Jezioraka.
description_en: >-
  A tavern in Iława, at the southern end of Lake Jeziorak.
sources:
  - hrabinaweltmeister.pl/ilawa-i-zamek-kapituly-pomezanskiej-w-szymbarku/
