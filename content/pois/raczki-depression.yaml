title_pl: Depresja w Raczkach Elbląskich
title_en: Raczki Elbląskie depression
type_pl: Punkt poniżej poziomu morza
type_en: Below sea level
category_id: nature
municipality_id: gmina-elblag
locality: Raczki Elbląskie
lat: 54.12361
lon: 19.38111
accuracy_m: 300
is_approximate: true
address: Raczki Elbląskie, gmina Elbląg
artwork: wetland
description_pl: >-
  Tutaj stoi się niżej niż powierzchnia Bałtyku. Oznakowany punkt na żuławskich polach, między
  jeziorem Druzno a szosą z Elbląga do Żurawca, leży metr i 80 centymetrów poniżej poziomu morza.

  Przez lata uchodził za najniższe miejsce w Polsce. W 2022 roku tytuł przejęło Marzęcino,
  położone jeszcze o 40 centymetrów niżej. Przez Raczki prowadzi niebieski szlak rowerowy wokół
  Druzna.
description_en: >-
  Here you stand lower than the surface of the Baltic. The marker, in the delta fields between
  Lake Druzno and the road from Elbląg to Żurawiec, is 1.8 metres below sea level.

  For years this was known as the lowest point in Poland. In 2022 the title passed to Marzęcino,
  which lies 40 centimetres lower still. The blue cycle trail round Lake Druzno comes through
  Raczki.
key_figures:
  - label_pl: Depresja
    label_en: Below sea level
    value_pl: 1,8 m
    value_en: 1.8 m
sources:
  - portel.pl, art. 131168
  - elblag.eu/index.php/turystyka/59-turystyka/okolice-elblaga
  - en.wikitrps.com/wiki/Raczki_Elbląskie
