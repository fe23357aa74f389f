title_pl: Śluza Mała Ruś
title_en: Mała Ruś lock
type_pl: Śluza
type_en: Lock
category_id: monument
municipality_id: gmina-ostroda
locality: Międzylesie
lat: 53.72335
lon: 19.99381
accuracy_m: 30
artwork: lock
diagram: lock
description_pl: >-
  Mała Ruś strzeże przejścia między Jeziorem Pauzeńskim a Szelągiem Wielkim. Powstała w latach
  siedemdziesiątych dziewiętnastego wieku, gdy kanał przedłużano z Ostródy w stronę Starych
  Jabłonek.

  Ma ceglaną komorę i drewniane, dwuskrzydłowe wrota. Łodzie wznoszą się tu lub opadają średnio o
  metr i 30 centymetrów. Miejsca jest mało: nieco ponad 29 metrów długości i niewiele więcej
  niż trzy metry szerokości.
description_en: >-
  Mała Ruś guards the passage between Lake Pauzeńskie and Szeląg Wielki. It was built between 1872
  and 1876, when the canal was extended from Ostróda towards Stare Jabłonki.

  The chamber is brick, with double gates of timber, and boats rise or fall by 1.3 metres on
  average. There is not much room: just over 29 metres from end to end, and little more than three
  from side to side.
key_figures:
  - label_pl: Różnica poziomów
    label_en: Lift
    value_pl: 1,3 m
    value_en: 1.3 m
  - label_pl: Długość komory
    label_en: Chamber
    value_pl: 29,3 m
    value_en: 29.3 m
  - label_pl: Lata budowy
    label_en: Built
    value_pl: 1872–1876
    value_en: 1872–1876
sources:
  - odtur.pl/atrakcje/miedzylesie-kanal-elblaski-sluza-mala-rus-27353.html
  - OpenStreetMap
