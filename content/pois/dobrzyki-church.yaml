title_pl: Kościół w Dobrzykach
title_en: Dobrzyki church
type_pl: Średniowieczny kościół
type_en: Medieval church
category_id: church
municipality_id: zalewo
locality: Dobrzyki
lat: 53.81143
lon: 19.57975
accuracy_m: 30
description_pl: >-
  Czternastowieczny kościół we wsi, od której wziął nazwę Kanał Dobrzycki, najstarszy żeglowny
  kanał w Polsce.
description_en: >-
  A fourteenth-century church in the village that gave its name to the Dobrzycki Canal, the oldest
  navigable canal in Poland.
sources:
  - zalewo.pl/index.php/component/k2/itemlist/category/18-turystyka
  - dobrzyki.pl/dobrzyki/113.html
  - OpenStreetMap
