title_pl: Pałac w Kwitajnach
title_en: Kwitajny Palace
type_pl: Pałac
type_en: Palace
category_id: heritage
municipality_id: paslek
locality: Kwitajny
lat: 54.01806
lon: 19.80361
accuracy_m: 100
artwork: palace
description_pl: >-
  Pałac z 1728 roku przez dwa stulecia, aż do 1945 roku, należał do Dönhoffów. Była z nim związana
  Marion Dönhoff, po wojnie znana publicystka tygodnika „Die Zeit”. Dziś jest własnością prywatną.
description_en: >-
  Built in 1728, the palace belonged to the Dönhoff family for two centuries, until 1945. It is
  linked with Marion Dönhoff, who became famous after the war as a journalist on Die Zeit. Today
  it is private property.
sources:
  - polskiezabytki.pl/m/obiekt/6846/Kwitajny/
  - pl.wikipedia.org/wiki/Pałac_w_Kwitajnach
