type: land
activity: bike
name_pl: Rowerowy Szlak Kanału Elbląskiego
name_en: Elbląg Canal cycle trail
description_pl: >-
  Cały kanał z siodełka, od Elbląga po Ostródę. Szlak z 2019 roku omija od wschodu jezioro Druzno,
  a za Jelonkami dociera do pochylni. Wzdłuż czterech z nich prowadzi droga techniczna, z której
  widać statki jadące po trawie. Tu czeka główny podjazd, bo kanał wznosi się o blisko sto metrów.
  Za Buczyńcem trasa wiedzie przez Drulity, Małdyty i Liksajny do Miłomłyna, a stamtąd nad Jezioro
  Drwęckie.

  Wprawni rowerzyści przejadą całość w jeden dzień, ale na oglądanie lepiej mieć dwa. Małdyty leżą
  mniej więcej w połowie drogi i mają stację kolejową, podobnie jak oba końce trasy. W terenie
  kieruj się pomarańczowymi znakami.
description_en: >-
  The whole canal from the saddle, Elbląg to Ostróda. Opened in 2019, the trail skirts the east
  side of Lake Druzno and meets the inclined planes beyond Jelonki. A service road runs along four
  of them, with a close view of ships crossing the grass. This is the main climb, since the canal
  rises by almost a hundred metres. After Buczyniec the route leads through Drulity, Małdyty and
  Liksajny to Miłomłyn, and on to Lake Drwęckie.

  Fit riders can finish in a day, but two leave time to look around. Małdyty is roughly halfway
  and has a railway station, as do both ends of the trail. On the ground, follow the orange signs.
artwork: cycling
length_km: 81.4
stops:
  - elblag-station
  - { name: Gronowo Górne, lat: 54.13486, lon: 19.45927 }
  - truso
  - { name: Komorowo Żuławskie, lat: 54.10705, lon: 19.51109 }
  - { name: Węzina, lat: 54.07841, lon: 19.5151 }
  - { name: Karczowizna, lat: 54.05, lon: 19.53554 }
  - jelonki-church
  - jelenie-plane
  - olesnica-plane
  - katy-plane
  - buczyniec-plane
  - buczyniec-history-room
  - drulity-manor
  - { name: Marzewo, lat: 53.96439, lon: 19.69345 }
  - folwark-karczemka
  - maldyty-station
  - { name: Wilamowo, lat: 53.90149, lon: 19.7745 }
  - { name: Liksajny, lat: 53.81565, lon: 19.7892 }
  - milomlyn-lock
  - milomlyn-church
  - ostroda-castle
sources:
  - https://mazury.travel/rowery/szlaki/szlak-kanalu-elblaskiego-2
  - https://znajkraj.pl/fot/kanal-elblaski-sluza-w-milomlynie
  - https://lovewm.pl/rowerem-przez-warmie-i-mazury
  - GUGiK PRNG
