title_pl: Kościół ewangelicko-metodystyczny w Ostródzie
title_en: Methodist church, Ostróda
type_pl: Kościół z wieżą widokową
type_en: Church with a viewpoint
category_id: church
municipality_id: ostroda
locality: Ostróda
lat: 53.6992
lon: 19.963
accuracy_m: 300
is_approximate: true
address: ul. Sienkiewicza, Ostróda
description_pl: >-
  Gdy stara fara przestała mieścić mieszkańców rosnącej Ostródy, ewangelicy zbudowali kościół na
  ponad 1400 osób. Neogotycki gmach z cegły, dzieło berlińskiego architekta Oskara Hossfelda,
  ukończono w 1909 roku. Dziś modlą się w nim metodyści i luteranie.

  Łatwo tu trafić: wystarczy kierować się na szeroką wieżę z dwoma hełmami. Jest na niej punkt
  widokowy, z którego widać miasto i Jezioro Drwęckie.
description_en: >-
  When Ostróda outgrew its old parish church, the Protestants built one for more than 1,400 people.
  The neo-Gothic brick building, by the Berlin architect Oskar Hossfeld, was finished in 1909.
  Methodists and Lutherans worship in it today.

  It is easy to find: just head for the broad tower with two spires. The tower has a viewpoint over
  the town and Lake Drwęckie.
sources:
  - ostroda.luteranie.pl/index.php/kim-jestesmy/dawny-kosciol-luteranski-w-ostrodzie.html
  - mazury.travel/rowery/miejsce/ostroda/
  - encyklopedia.warmia.mazury.pl, "Kościół ewangelicko-metodystyczny w Ostródzie"
