title_pl: Tunel wodny w Starych Jabłonkach
title_en: Stare Jabłonki canal tunnel
type_pl: Tunel wodny
type_en: Canal tunnel
category_id: monument
municipality_id: gmina-ostroda
locality: Stare Jabłonki
lat: 53.6897
lon: 20.078
accuracy_m: 200
is_approximate: true
address: Stare Jabłonki, gmina Ostróda
artwork: bridge
description_pl: >-
  Szeląg Wielki i Szeląg Mały dzieli nasyp linii kolejowej z Ostródy do Olsztyna, usypany na
  początku lat siedemdziesiątych dziewiętnastego wieku. Na pewien czas odciął on jedno jezioro od
  drugiego. Dziś łączy je ceglany tunel: dołem płyną kajaki, łodzie i statek pasażerski, a górą
  jeżdżą pociągi. To finał rejsu szlakiem Szeląga z Ostródy do Starych Jabłonek.
description_en: >-
  The railway from Ostróda to Olsztyn runs between Szeląg Wielki and Szeląg Mały on an embankment
  raised between 1871 and 1873. For a time it cut one lake off from the other. Today a brick
  tunnel joins them, with kayaks, boats and the passenger ship passing below while trains cross
  overhead. It is the finale of the Szeląg cruise from Ostróda to Stare Jabłonki.
sources:
  - dziennikelblaski.pl, art. 1145579
  - zajacepoznajaswiat.blogspot.com/2020/06/stare-jabonki-ostroda.html
  - robsonczarter.pl/kajakiem-lub-jachtem-po-mazurach-czesc-pierwsza/
  - OpenStreetMap
  - PLRailMap
