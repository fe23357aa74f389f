title_pl: Jezioro Druzno
title_en: Lake Druzno
type_pl: Rezerwat ptaków
type_en: Bird reserve
category_id: nature
municipality_id: gmina-elblag
locality: Żółwiniec
lat: 54.08167
lon: 19.475
accuracy_m: 2000
is_approximate: true
address: Żółwiniec, gmina Markusy
artwork: wetland
description_pl: >-
  Na jeziorze Druzno trudno powiedzieć, gdzie kończy się woda, a zaczyna ląd. Akwen ma średnio
  niewiele ponad metr głębokości i powoli zarasta, więc statki płyną przez niego wyznaczonym torem,
  pośród trzcin i mokradeł. Przy silnym północnym wietrze rzeka Elbląg potrafi zawrócić i wtłoczyć
  tu wodę z Zalewu Wiślanego.

  To królestwo ptaków. Naliczono ich około 210 gatunków, a wśród nich bielika, żurawia, rybitwę
  czarną i bąka, którego łatwiej usłyszeć, niż zobaczyć. Od 1966 roku jezioro wraz z bagnami
  chroni rezerwat o powierzchni ponad trzech tysięcy hektarów, wpisany później na międzynarodową
  listę konwencji ramsarskiej.

  Dawniej Druzno było znacznie większe, a nad jego brzegiem leżało Truso, port wikingów. Dziś
  najlepiej oglądać je z pokładu statku płynącego z Elbląga do pochylni albo z wieży widokowej w
  Żółwińcu. Lornetka bardzo się przyda.
description_en: >-
  On Druzno it is hard to say where the water ends and the land begins. The lake is little more
  than a metre deep on average and is slowly becoming overgrown, so boats keep to a channel among
  the reeds and marshes. In a strong north wind the Elbląg river can run backwards, pushing in water
  from the Vistula Lagoon.

  This is a kingdom of birds. About 210 species have been counted, among them the white-tailed
  eagle, the crane, the black tern, and the bittern, which is easier to hear than to see. Since
  1966 a reserve of more than three thousand hectares has protected the lake, which is also a
  Ramsar wetland of international importance.

  Druzno was once far larger, and the Viking port of Truso stood on its shore. Today it is best
  seen from the deck of the boat between Elbląg and the inclined planes, or from the tower at
  Żółwiniec. Bring binoculars.
key_figures:
  - label_pl: Średnia głębokość
    label_en: Mean depth
    value_pl: 1,2 m
    value_en: 1.2 m
  - label_pl: Gatunki ptaków
    label_en: Bird species
    value_pl: ok. 210
    value_en: c. 210
  - label_pl: Rezerwat od
    label_en: Reserve since
    value_pl: '1966'
    value_en: '1966'
sources:
  - elblag.gdansk.lasy.gov.pl/rezerwaty-przyrody
  - przyroda.mazury.pl/index.php?page=nature&id=347
  - odtur.pl, art. 53066
  - greenvelo.pl/en/detal/1402-greenvelo-around-druzno-lake
  - ciekawostkihistoryczne.pl/2025/10/14/truso-port-wikingow-na-polskich-ziemiach
  - en.wikipedia.org/wiki/Drużno
  - pl.wikipedia.org/wiki/Rezerwat_przyrody_Jezioro_Drużno
