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
  Informacji turystycznej warto szukać przy Starym Rynku. Do 2025 roku działała od maja do września
  w Bramie Targowej. Potem zmienił się operator, więc adres i godziny otwarcia najlepiej sprawdzić
  przed wizytą.
description_en: >-
  Look for tourist information on the Old Market. Until 2025 it opened in the Market Gate from May
  to September. Its operator has since changed, so check the location and hours before you go.
sources:
  - pl.wikipedia.org/wiki/Brama_Targowa_w_Elblągu
  - portel.pl, art. 147671
