title_pl: Ognisko Sportów Wodnych Fala w Elblągu
title_en: Fala water sports centre, Elbląg
type_pl: Przystań klubowa
type_en: Club marina
category_id: marina
municipality_id: elblag
locality: Elbląg
lat: 54.16119
lon: 19.39025
accuracy_m: 20
website: https://oswfalaelblag.pl
description_pl: >-
  Przystań ośrodka sportów wodnych na zachodnim brzegu rzeki Elbląg, naprzeciw Starego Miasta.
description_en: >-
  The marina of a water sports centre on the west bank of the Elbląg river, opposite the Old Town.
sources:
  - OpenStreetMap
