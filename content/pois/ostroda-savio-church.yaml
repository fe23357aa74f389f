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
  Najstarszy kościół Ostródy zbudowano w czternastym wieku w stylu gotyckim. Przez ponad czterysta
  lat, od reformacji do 1945 roku, należał do ewangelików. Tuż za nim stał niegdyś mniejszy kościół
  polski, w którym kazania głosił pastor Gustaw Gizewiusz.

  Gotycką farę spalono w 1945 roku i odbudowano dopiero w latach osiemdziesiątych. Obok zachował się
  fragment średniowiecznych murów miejskich.
description_en: >-
  Ostróda’s oldest church was built in the Gothic style in the fourteenth century. It was Protestant
  for over four hundred years, from the Reformation until 1945. Just behind it once stood a smaller,
  Polish church, where Pastor Gustaw Gizewiusz preached.

  Burned out in 1945, the Gothic church was not rebuilt until the 1980s. A piece of the medieval
  town wall survives beside it.
sources:
  - ostroda.luteranie.pl/index.php/kim-jestesmy/stara-fara-i-kosciol-polski.html
  - dioblina.eu/Kosciol_ewangelicki_Laski_Bozej
  - mazury.travel/rowery/miejsce/ostroda/
  - przewodnikturystyczny.eu, "Kościół św. Dominika Savio w Ostródzie"
  - znaczki-turystyczne.pl/znaczkowe-miejsca-turystyczne/kosciol-sw-dominika-savio-w-ostrodzie-c962
