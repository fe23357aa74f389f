type: land
activity: bike
name_pl: Rowerem wokół jeziora Druzno
name_en: Around Lake Druzno by bike
description_pl: >-
  Pętla płaska jak stół, miejscami poniżej poziomu morza. Niebieski szlak wyprowadza z
  południowych obrzeży Elbląga na Żuławy, między wały, rowy i domy stojące na sztucznych
  pagórkach. Pierwszy przystanek to depresja w Raczkach Elbląskich. Samo jezioro kryje się za
  trzcinami, dlatego koniecznie wejdź na wieżę w Żółwińcu: widać z niej wodę, Wysoczyznę Elbląską
  i wieżę katedry.

  W Dzierzgonce stoi zabytkowy most obrotowy, a droga powrotna wiedzie przez Komorowo Żuławskie,
  niedaleko miejsca, gdzie odkryto wikińskie Truso. Z postojami zaplanuj około pięciu godzin. Weź
  lornetkę i zapas wody, a przed wyjazdem sprawdź wiatr, bo na otwartych polach nie ma się gdzie
  przed nim schować.
description_en: >-
  A loop as flat as a pancake, and in places below sea level. The blue trail leaves the southern
  edge of Elbląg for the Żuławy polders, among dykes, ditches and houses built on artificial
  mounds. The first stop is the depression at Raczki Elbląskie. The lake itself hides behind
  reeds, so do climb the tower at Żółwiniec for a view of the water, the Elbląg Upland and the
  cathedral spire.

  Dzierzgonka has a historic swing bridge, and the way back leads through Komorowo Żuławskie, near
  the site of Viking Truso. Allow about five hours with stops. Bring binoculars and plenty of
  water, and check the wind first, because the open fields give no shelter from it.
artwork: lake-druzno
length_km: 47.4
is_loop: true
stops:
  - elblag-station
  - raczki-depression
  - { name: Żółwiniec, lat: 54.06864, lon: 19.4353, object_id: lake-druzno }
  - zolwiniec-tower
  - dzierzgonka-bridge
  - { name: South-east of the lake, lat: 54.045, lon: 19.52 }
  - { name: Komorowo Żuławskie, lat: 54.10705, lon: 19.51109 }
  - truso
sources:
  - https://greenvelo.pl/en/detal/1402-greenvelo-around-druzno-lake
  - GUGiK PRNG
