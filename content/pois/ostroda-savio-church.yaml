title_pl: Kościół św. Dominika Savio w Ostródzie
title_en: St Dominic Savio’s church, Ostróda
type_pl: Kościół gotycki
type_en: Gothic church
category_id: church
municipality_id: ostroda
locality: Ostróda
lat: 53.70235
lon: 19.96555
accuracy_m: 30
description_pl: >-
  Najstarszy kościół Ostródy zbudowano w czternastym wieku w stylu gotyckim. Od reformacji do 1945
  roku należał do ewangelików, a w dziewiętnastym wieku nabożeństwa po polsku odprawiał w nim
  pastor Gustaw Gizewiusz.

  Świątynię spalono w 1945 roku i odbudowano dopiero w latach osiemdziesiątych. Obok zachował się
  fragment średniowiecznych murów miejskich.
description_en: >-
  Ostróda’s oldest church was built in the Gothic style in the fourteenth century. It was
  Protestant from the Reformation until 1945, and in the nineteenth century Pastor Gustaw
  Gizewiusz held services here in Polish.

  Burned out in 1945, it was not rebuilt until the 1980s. A piece of the medieval town wall
  survives beside it.
sources:
  - mazury.travel/rowery/miejsce/ostroda/
  - przewodnikturystyczny.eu, "Kościół św. Dominika Savio w Ostródzie"
  - znaczki-turystyczne.pl/znaczkowe-miejsca-turystyczne/kosciol-sw-dominika-savio-w-ostrodzie-c962
