title_pl: Ratusz Staromiejski w Elblągu
title_en: Old Town Hall, Elbląg
type_pl: Ratusz
type_en: Town hall
category_id: heritage
municipality_id: elblag
locality: Elbląg
lat: 54.15869
lon: 19.39618
accuracy_m: 50
address: Stary Rynek, Elbląg
artwork: town-hall
description_pl: >-
  Odbudowany ratusz stoi przy Starym Rynku, naprzeciw katedry. Jego poprzednik spłonął w wielkim
  pożarze w 1777 roku. Mieścił sukiennice i zbrojownię, a przed wejściem stał pręgierz.
description_en: >-
  The rebuilt town hall faces the cathedral across the Old Market. Its predecessor, lost in the
  great fire of 1777, held a cloth hall and an armoury, and had a pillory outside the door.
sources:
  - info.elblag.pl, art. 35614
  - OpenStreetMap
