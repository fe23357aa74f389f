title_pl: Pochylnia Całuny
title_en: Całuny inclined plane
type_pl: Pochylnia
type_en: Inclined plane
category_id: monument
municipality_id: paslek
locality: Jelonki
lat: 54.04575
lon: 19.55942
accuracy_m: 30
artwork: inclined-plane
diagram: inclined-plane
description_pl: >-
  Dla płynących z Elbląga Całuny są pierwszym spotkaniem z pochylnią. Za rufą zostały trzciny
  jeziora Druzno, a przed dziobem woda po prostu się kończy. Dalej są już tylko szyny, trawa i
  stok, po którym statek wespnie się o niemal 14 metrów.

  To najniższa, najkrótsza i najmłodsza z pięciu pochylni. Kiedy w 1860 roku otwierano kanał,
  stało tu pięć śluz, jedna za drugą. Dopiero po ponad dwudziestu latach zastąpiono je torowiskiem
  długości 352 metrów. Ślady dawnych śluz zachowały się do dziś.

  Całuny różnią się od starszych sióstr także napędem. Zamiast koła wodnego pracuje tu turbina
  Francisa, zbudowana w elbląskich zakładach Schichaua i zamontowana około 1920 roku. Można czasem
  usłyszeć, że ta pochylnia działa na prąd, ale to nieprawda. Tak jak cztery pozostałe, porusza ją
  wyłącznie siła spadającej wody.
description_en: >-
  If you are sailing from Elbląg, Całuny is your first inclined plane. The reeds of Lake Druzno
  lie astern, and ahead the water simply ends. Beyond it there are only rails, grass, and a slope
  that will lift the boat almost 14 metres.

  This is the lowest, the shortest and the youngest of the five planes. When the canal opened in
  1860, five locks stood here, one after another. More than twenty years passed before they gave way
  to a slope of rails, 352 metres long. Traces of the old locks survive to this day.

  Całuny differs from its older sisters in one more way. In place of a water wheel it has a
  Francis turbine, built at the Schichau works in Elbląg and fitted around 1920. You may hear that
  this plane runs on electricity, but that is a myth. Like the other four, it is moved by nothing
  but falling water.
key_figures:
  - label_pl: Różnica poziomów
    label_en: Rise
    value_pl: 13,8 m
    value_en: 13.8 m
  - label_pl: Długość torów
    label_en: Track
    value_pl: 352 m
    value_en: 352 m
  - label_pl: Zastąpione śluzy
    label_en: Locks replaced
    value_pl: '5'
    value_en: '5'
sources:
  - kanalelblaski.eu, art. 1557
  - cyfrowewm.pl/obiekt/731/pochylnia-caluny-nowe
  - oberlandkanal.info.pl/parametry-odcinka-pochylniowego
  - czarter-zalew-wislany.pl/pochylenie-kanalu-elblaskiego/
  - OpenStreetMap
