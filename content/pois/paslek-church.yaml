title_pl: Kościół św. Bartłomieja w Pasłęku
title_en: St Bartholomew’s church, Pasłęk
type_pl: Kościół gotycki
type_en: Gothic church
category_id: church
municipality_id: paslek
locality: Pasłęk
lat: 54.06623
lon: 19.65761
accuracy_m: 50
description_pl: >-
  Skarbem gotyckiego kościoła obok zamku są barokowe organy, które Andreas Hildebrandt ukończył w
  1719 roku. W 2013 roku przeszły renowację.
description_en: >-
  The treasure of the Gothic church beside the castle is its Baroque organ, completed by Andreas
  Hildebrandt in 1719 and restored in 2013.
sources:
  - mojemazury.pl, art. 160931
  - github.com/TomashWCH/atrakcje-polska
