title_pl: Wielka wycieczka z 1863 roku
title_en: The great outing of 1863
lat: 54.02756
lon: 19.59395
text_pl: >-
  Kanał zbudowano dla towarów, ale ciekawscy zjawili się niemal od razu. Kto nie chciałby zobaczyć
  statku na łące? Inżynier Steenke dobrze to rozumiał. W sierpniu 1863 roku sam urządził wycieczkę
  na pochylnie, a dla chętnych z Królewca wydał nawet specjalną broszurę. Jednego dnia w rejs
  wybrało się czterysta czterdzieści osiem osób.

  Można więc powiedzieć, że budowniczy kanału był też jego przewodnikiem. Pomysł się przyjął: w
  2019 roku statki największego przewoźnika zabrały osiemdziesiąt pięć tysięcy pasażerów. Zmieniły
  się stroje i kapelusze, ale chwila, w której statek wychodzi z wody, dziwi tak samo.
text_en: >-
  The canal was built for cargo, but sightseers turned up almost at once. Who would not want to
  see a boat in a meadow? Steenke, the engineer, understood that well. In August 1863 he organised
  an outing to the planes himself, and even published a booklet for visitors from Königsberg. In a
  single day, four hundred and forty-eight people took the trip.

  So the canal’s builder was also its tour guide. The idea caught on: in 2019 the main operator’s
  boats carried eighty-five thousand passengers. The clothes and the hats have changed, but the
  moment when a boat climbs out of the water is as surprising as ever.
sources:
  - http://www.cyfrowewm.pl/obiekt/727/pochylnia-buczyniec
  - wnp.pl, art. 397858
