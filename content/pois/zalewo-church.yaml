title_pl: Kościół św. Jana Ewangelisty w Zalewie
title_en: Church of St John the Evangelist, Zalewo
type_pl: Kościół gotycki
type_en: Gothic church
category_id: church
municipality_id: zalewo
locality: Zalewo
lat: 53.84618
lon: 19.60562
accuracy_m: 500
is_approximate: true
address: Kościół św. Jana Ewangelisty, Zalewo
description_pl: >-
  Gotycki kościół konsekrowano w 1351 roku, a wieżę dodano w 1407. Góruje nad Zalewem,
  miasteczkiem lokowanym w 1305 roku nad jeziorem Ewingi.
description_en: >-
  The Gothic church was consecrated in 1351 and gained its tower in 1407. It rises above Zalewo, a
  small town on Lake Ewingi, chartered in 1305.
sources:
  - leksykonkultury.ceik.eu, "Kościół pw. św. Jana Ewangelisty w Zalewie"
  - historia.bibliotekaelblaska.pl/haslo/zalewo
  - GUGiK PRNG
