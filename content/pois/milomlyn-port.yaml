title_pl: Przystań pasażerska w Miłomłynie
title_en: Miłomłyn passenger port
type_pl: Przystań pasażerska
type_en: Passenger port
category_id: port
municipality_id: milomlyn
locality: Miłomłyn
lat: 53.7638
lon: 19.8235
accuracy_m: 400
is_approximate: true
address: ul. Kościelna 30, Miłomłyn
website: https://www.zegluga.com.pl
artwork: canal
description_pl: >-
  Tu kończy się rejs z Ostródy przez Jezioro Drwęckie oraz śluzy Zielona i Miłomłyn. Statek płynie
  około dwóch i pół godziny, a powrót autobusem zajmuje mniej więcej pół godziny.
description_en: >-
  The cruise from Ostróda ends here, after crossing Lake Drwęckie and passing the Zielona and
  Miłomłyn locks. It takes about two and a half hours by boat, and about half an hour back by bus.
sources:
  - zegluga.com.pl/de/oferta/der-weg-des-oberlaendisches-kanals-ostroda-milomlyn/
