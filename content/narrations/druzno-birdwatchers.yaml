title_pl: Ptasie lotnisko
title_en: An airport for birds
lat: 54.08436
lon: 19.47523
text_pl: >-
  Dla ptaków Druzno jest lotniskiem, hotelem i stołówką naraz. Wiosną i jesienią odpoczywa tu
  ponad dziesięć tysięcy kaczek i gęsi, a żurawi zbiera się nawet dwa tysiące. Pierwsze zapiski o
  tutejszej przyrodzie pochodzą z 1844 roku. Wiele zawdzięczamy nauczycielom z Elbląga i Gdańska,
  którzy po tygodniu lekcji przyjeżdżali tu liczyć ptaki.

  Spróbujcie i wy. Ogromny ptak o szerokich skrzydłach i białym ogonie to bielik. Mały, ciemny i
  zwinny, tuż nad wodą, to może być rybitwa czarna. A jeśli w oddali ktoś gra na trąbce, to żuraw.
  Ile gatunków naliczycie w pięć minut?
text_en: >-
  For birds, Druzno is an airport, a hotel and a canteen in one. In spring and autumn more than
  ten thousand ducks and geese rest here, and up to two thousand cranes gather. Notes on the
  lake’s wildlife go back to 1844. We owe many of them to teachers from Elbląg and Gdańsk, who
  spent their weekends here counting birds.

  Try it yourself. A huge bird with broad wings and a pale tail is a white-tailed eagle. A small,
  dark, nimble one low over the water may be a black tern. And if somebody seems to be playing a
  distant trumpet, that is a crane. How many kinds can you count in five minutes?
sources:
  - https://kezk.bio.ug.edu.pl/index.php?mod=1&sub=229
  - https://portel.pl/wiadomosci/nocki-rosiczki-i-jelenie/5407
  - http://www.przyroda.mazury.pl/index.php?page=nature&id=347
