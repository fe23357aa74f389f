type: land
activity: walk
name_pl: Spacer po Ostródzie
name_en: Ostróda lakefront and castle walk
description_pl: >-
  Jezioro, śluza i zamek w czasie jednego spaceru. Trasę ułożyliśmy sami, dlatego nie jest
  oznakowana. Bez zwiedzania wnętrz zajmuje około godziny.

  Z dworca wyjdź na promenadę nad Jeziorem Drwęckim i idź brzegiem, obok mola i przystani statków,
  aż do śluzy. W sezonie można tu z bliska zobaczyć, jak łodzie wspinają się na Jezioro Pauzeńskie.
  Ulicą Mickiewicza wróć do krzyżackiego zamku, w którym w 1807 roku przez ponad miesiąc mieszkał
  Napoleon. Dziś działa w nim muzeum. Na koniec zostają dwa kościoły: gotycki św. Dominika Savio i
  neogotycki ewangelicko-metodystyczny, z punktem widokowym na wieży. O możliwość wejścia na górę
  zapytaj na miejscu.
description_en: >-
  A lake, a lock and a castle in one stroll. We devised the route ourselves and it is not
  waymarked. It takes about an hour if you stay outdoors.

  From the station, join the promenade on Lake Drwęckie and follow the shore past the pier and the
  passenger port to the lock. In season you can watch boats climb to Lake Pauzeńskie from close
  by. Return along Mickiewicza Street to the Teutonic castle, where Napoleon lived for more than a
  month in 1807. It now houses the town museum. Two churches finish the walk: Gothic St Dominic
  Savio and the neo-Gothic Methodist church, which has a viewpoint in its tower. Ask there whether
  you can go up.
artwork: ostroda-castle
is_devised: true
stops:
  - ostroda-station
  - ostroda-lakefront
  - ostroda-port
  - ostroda-lock
  - ostroda-castle
  - ostroda-museum
  - ostroda-savio-church
  - ostroda-methodist-church
sources:
  - https://mazury.travel/rowery/miejsce/ostroda/
  - https://warownie.pl/2022/05/ostroda/
  - https://polskiemiastawfotografii.blogspot.com/2010/10/ostroda.html
  - OpenStreetMap
