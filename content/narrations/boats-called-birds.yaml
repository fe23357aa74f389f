title_pl: Statki zwane Ptaszkami
title_en: The boats called Birds
lat: 54.03911
lon: 19.5698
text_pl: >-
  Dlaczego tutejsze statki są takie chude? Bo szyje się je na miarę. Każdy musi zmieścić się na
  wózku pochylni i w ciasnej śluzie, więc może mieć niewiele ponad trzy metry szerokości. Długi bywa
  za to na dwadzieścia pięć metrów. To proporcje szklarniowego ogórka.

  Seria statków pasażerskich, która stała się wizytówką kanału, powstała w latach sześćdziesiątych
  ubiegłego wieku daleko stąd, w Krakowie. Jednostki dostały imiona takie jak Łabędź i Pingwin, więc
  przezwano je Ptaszkami. Pingwin pasuje tu najlepiej: nie lata, świetnie pływa, a po lądzie porusza
  się powoli i z godnością.
text_en: >-
  Why are the boats here so thin? Because they are made to measure. Each must fit on the carriage
  of a plane and into a tight lock, so it can be little more than three metres wide. Yet it may be
  twenty-five metres long. Those are the proportions of a cucumber.

  The series of passenger boats that became the canal’s trademark was built in the
  nineteen-sixties, far away in Kraków. They were given names such as Łabędź and Pingwin, the Swan
  and the Penguin, and so were nicknamed the Birds. The Penguin suits the place best: it cannot
  fly, it swims beautifully, and on land it moves slowly and with dignity.
sources:
  - https://oberlandkanal.info.pl/historia-statkow-kanalowych-pingwin
  - https://oberlandkanal.info.pl/historia-statkow-kanalowych-labedz
  - https://variustur.pl/turystyka-przyjazdowa/kanal-elblaski/
