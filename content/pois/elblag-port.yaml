title_pl: Przystań pasażerska w Elblągu
title_en: Elbląg passenger port
type_pl: Przystań pasażerska
type_en: Passenger port
category_id: port
municipality_id: elblag
locality: Elbląg
lat: 54.15774
lon: 19.39336
accuracy_m: 80
address: ul. Wodna 1b, Elbląg
website: https://www.zegluga.com.pl
description_pl: >-
  Z przystani na Starym Mieście statki Żeglugi Ostródzko-Elbląskiej wyruszają przez jezioro Druzno
  i pięć pochylni do Buczyńca. Rejs trwa ponad cztery i pół godziny, a wraca się autobusem. Latem
  bilety warto kupić z wyprzedzeniem.
description_en: >-
  From this landing in the Old Town, the boats of Żegluga Ostródzko-Elbląska set off across Lake
  Druzno and up the five inclined planes to Buczyniec. The trip takes over four and a half hours,
  and a bus brings you back. In summer, book ahead.
sources:
  - erasmuspoland.pl/2020/03/18/5-unknown-poland-kanal-elblaski/
  - findpenguins.com/6erpqgcb04bnp/footprint/664a013fc45f72-53009614
  - dziennikelblaski.pl, art. 1145579
  - ulrikeunddieterunterwegs.com/post/2019/07/12/juli-2019
  - github.com/TomashWCH/atrakcje-polska
