title_pl: Przystań pasażerska w Ostródzie
title_en: Ostróda passenger port
type_pl: Przystań pasażerska
type_en: Passenger port
category_id: port
municipality_id: ostroda
locality: Ostróda
lat: 53.704
lon: 19.959
accuracy_m: 200
is_approximate: true
address: ul. Mickiewicza 9A, Ostróda
website: https://www.zegluga.com.pl
artwork: cruise
description_pl: >-
  Z przystani nad Jeziorem Drwęckim statki Żeglugi Ostródzko-Elbląskiej pływają do Miłomłyna, do
  Starych Jabłonek i w godzinne rejsy po jeziorze.

  Żeglugę turystyczną zapoczątkował w Ostródzie Adolf Tetzlaff w 1912 roku. Jego pierwszy statek
  nazywał się Seerose, czyli lilia wodna, i zabierał 79 pasażerów.
description_en: >-
  From this landing on Lake Drwęckie, the boats of Żegluga Ostródzko-Elbląska sail to Miłomłyn and
  Stare Jabłonki, and make one-hour trips on the lake.

  Pleasure cruises from Ostróda were started by Adolf Tetzlaff in 1912. His first boat was the
  Seerose, or water lily, and she carried 79 passengers.
sources:
  - zegluga.com.pl/de/oferta/der-weg-des-oberlaendisches-kanals-ostroda-milomlyn/
  - dziennikelblaski.pl, art. 1145579
  - dziennikelblaski.pl, art. 1045323
  - kanalelblaski.eu, art. 1519
