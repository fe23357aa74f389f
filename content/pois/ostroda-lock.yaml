title_pl: Śluza Ostróda
title_en: Ostróda lock
type_pl: Śluza
type_en: Lock
category_id: monument
municipality_id: ostroda
locality: Ostróda
lat: 53.70858
lon: 19.95751
accuracy_m: 30
address: ul. Mickiewicza, Ostróda
artwork: lock
diagram: lock
description_pl: >-
  Miejska śluza przy ulicy Mickiewicza łączy Jezioro Drwęckie z Pauzeńskim i otwiera drogę na oba
  Szelągi, aż do Starych Jabłonek. Zbudowano ją w latach siedemdziesiątych dziewiętnastego wieku,
  razem z pobliską śluzą Mała Ruś. Wspólnie pokonują około trzech metrów różnicy poziomów.

  Komora ma zaledwie 3 metry i 20 centymetrów szerokości. Tuż obok stoi budynek dawnego urzędu
  wodnego, który zarządzał kanałem.
description_en: >-
  The town lock on Mickiewicza Street joins Lake Drwęckie to Lake Pauzeńskie, and opens the way to
  the two Szeląg lakes and Stare Jabłonki. It was built between 1872 and 1876, along with the
  nearby Mała Ruś lock, and together they lift boats about three metres.

  The chamber is just 3.2 metres wide. Beside it stands the former waterway office, from which the
  canal was run.
key_figures:
  - label_pl: Szerokość komory
    label_en: Chamber width
    value_pl: 3,2 m
    value_en: 3.2 m
  - label_pl: Lata budowy
    label_en: Built
    value_pl: 1872–1876
    value_en: 1872–1876
sources:
  - zalewwislany.pl/pojezierze-ilawskie/pauzeńskie
  - odtur.pl/atrakcje/miedzylesie-kanal-elblaski-sluza-mala-rus-27353.html
  - variustur.pl/turystyka-przyjazdowa/kanal-elblaski/
  - kanalelblaski.eu, art. 1566
  - robsonczarter.pl/kajakiem-lub-jachtem-po-mazurach-czesc-pierwsza/
  - OpenStreetMap
