title_pl: Informacja turystyczna w Elblągu
title_en: Elbląg tourist information
type_pl: Informacja turystyczna
type_en: Tourist information
category_id: information
municipality_id: elblag
locality: Elbląg
lat: 54.16108
lon: 19.39565
accuracy_m: 300
is_approximate: true
address: Stary Rynek, Elbląg
description_pl: >-
  Informacji turystycznej szukaj przy Starym Rynku. Dotąd od maja do września działała w Bramie
  Targowej. Od 2026 roku ma nowego operatora, więc miejsce i godziny otwarcia warto sprawdzić
  przed wizytą.
description_en: >-
  Look for tourist information on the Old Market. It has been based in the Market Gate from May to
  September, but it changed operator in 2026, so check the location and hours before you go.
sources:
  - pl.wikipedia.org/wiki/Brama_Targowa_w_Elblągu
  - portel.pl, article 147671
