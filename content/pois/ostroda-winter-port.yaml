title_pl: Port zimowy w Ostródzie
title_en: Ostróda winter port
type_pl: Port i suchy dok
type_en: Harbour and dry dock
category_id: monument
municipality_id: ostroda
locality: Ostróda
lat: 53.7075
lon: 19.9565
accuracy_m: 300
is_approximate: true
address: ul. Mickiewicza, Ostróda
description_pl: >-
  W 1904 roku, gdy zarząd kanału przenosił się z Czulpy do Ostródy, kupiono tu działkę pod port
  zimowy. Powstał w nim także suchy dok. Budynek dawnego urzędu wodnego stoi nieopodal, przy śluzie.
description_en: >-
  The land for this winter harbour was bought in 1904, as the canal’s administration was moving
  from Czulpa to Ostróda, and a dry dock was built here too. The former waterway office stands
  nearby, at the lock.
sources:
  - kanalelblaski.eu, art. 1566
  - OpenStreetMap
