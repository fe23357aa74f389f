title_pl: Galeria EL w Elblągu
title_en: Galeria EL, Elbląg
type_pl: Centrum sztuki
type_en: Art centre
category_id: museum
municipality_id: elblag
locality: Elbląg
lat: 54.1606
lon: 19.3936
accuracy_m: 150
is_approximate: true
address: ul. Kuśnierska 6, Elbląg
website: https://www.galeria-el.pl
artwork: church
description_pl: >-
  Sztuka współczesna w gotyckich murach. Galeria zajmuje dawny kościół dominikanów, którzy osiedli
  w Elblągu w 1238 roku. Trzynastowieczne prezbiterium przetrwało wszystkie pożary i wojny, a w
  ścianach i posadzce zachowały się stare epitafia i płyty nagrobne.

  Wystawy ogląda się także ze szklanej empory, dodanej w 2011 roku. Na dziedzińcu stoją formy
  przestrzenne, rzeźby z biennale organizowanych w mieście od 1965 roku.
description_en: >-
  Contemporary art within Gothic walls. The gallery occupies the former church of the Dominicans,
  who settled in Elbląg in 1238. Its thirteenth-century chancel has come through every fire and
  war, and old epitaphs and tombstones remain in the walls and floor.

  Exhibitions continue on a glass mezzanine, added in 2011. In the courtyard stand abstract
  sculptures from the biennales that the city first held in 1965.
sources:
  - portel.pl, art. 127442
  - turystyka.elblag.eu/szczegoly/16,68,galeria-el-art-center
  - info.elblag.pl, art. 37296
