title_pl: Most obrotowy w Dzierzgonce
title_en: Dzierzgonka swing bridge
type_pl: Most obrotowy
type_en: Swing bridge
category_id: heritage
municipality_id: markusy
locality: Dzierzgonka
lat: 54.03368
lon: 19.435
accuracy_m: 700
is_approximate: true
address: Dzierzgonka, gmina Markusy
artwork: wetland
description_pl: >-
  Most na rzece Dzierzgoń obracał się, by przepuszczać łodzie, jeszcze w latach siedemdziesiątych
  ubiegłego wieku. Leży na niebieskim szlaku rowerowym wokół jeziora Druzno.
description_en: >-
  This bridge over the Dzierzgoń river swung aside for boats until the 1970s. It lies on the blue
  cycle trail round Lake Druzno.
sources:
  - greenvelo.pl/en/detal/1402-greenvelo-around-druzno-lake
  - GUGiK PRNG
