title_pl: Muzeum Archeologiczno-Historyczne w Elblągu
title_en: Elbląg Archaeological and Historical Museum
type_pl: Muzeum
type_en: Museum
category_id: museum
municipality_id: elblag
locality: Elbląg
lat: 54.15664
lon: 19.39355
accuracy_m: 50
description_pl: >-
  W gmachu dawnego gimnazjum można zobaczyć to, co archeolodzy wydobyli spod elbląskiego Starego
  Miasta oraz z Truso, portu wikingów nad jeziorem Druzno.

  Wśród znalezisk z ceramiki, metalu, drewna, skóry, szkła i bursztynu są prawdziwe rzadkości:
  średniowieczne instrumenty muzyczne, znaki pielgrzymie i woskowe tabliczki, które służyły do
  nauki. Razem opowiadają o mieście, którego kupcy handlowali z wieloma ośrodkami dawnej Europy.
description_en: >-
  The former grammar school displays what archaeologists have dug from beneath Elbląg’s Old Town
  and from Truso, the Viking port on Lake Druzno.

  Among the finds of pottery, metal, wood, leather, glass and amber are real rarities: medieval
  musical instruments, pilgrims’ badges, and wax tablets that were used for lessons. Together they
  tell of a city whose merchants traded far across Europe.
sources:
  - elblag.net/niezbednik/zabytki-elblaga,73
  - portel.pl, art. 139555
  - pl.wikipedia.org/wiki/Muzeum_Archeologiczno-Historyczne_w_Elblągu
