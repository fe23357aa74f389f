title_pl: Leśna ścieżka nad jezioro Silm
title_en: Lake Silm forest path
type_pl: Ścieżka przyrodnicza
type_en: Nature trail
category_id: nature
municipality_id: gmina-ilawa
locality: Iława
lat: 53.59954
lon: 19.52562
accuracy_m: 500
is_approximate: true
address: Jezioro Silm, gmina Iława
description_pl: >-
  Leśna pętla pod Iławą ma niespełna dwa kilometry i prowadzi nad jezioro Silm. Wytyczono ją w
  1997 roku, a po drodze stoją trzydzieści trzy tablice edukacyjne.
description_en: >-
  This forest loop outside Iława is just under two kilometres long and leads to Lake Silm. It
  opened in 1997, and has thirty-three information boards along the way.
sources:
  - ilawa.olsztyn.lasy.gov.pl/obiekty-edukacyjne
  - Bank Danych o Lasach
