type: water
activity: boat
name_pl: Kanałem Iławskim na Jeziorak
name_en: The Iława branch to Lake Jeziorak
description_pl: >-
  Na tej trasie płynie się przez jezioro, a zarazem ponad nim. Pod Karnitami kanał biegnie po
  nasypie długim na 484 metry, usypanym w poprzek Jeziora Karnickiego. To jedyna taka droga wodna
  w Polsce. Strzegą jej wrota bezpieczeństwa Ligowo i Zagadka, na co dzień otwarte.

  Za jeziorem Dauby i zatoką Kraga zaczyna się Jeziorak, najdłuższe jezioro w kraju. Szlak skręca
  na południe, mija Makowo i wyspę Wielka Żuława, a kończy się wśród iławskich przystani. Po
  drodze nie trzeba się śluzować. Na nocleg nadają się leśne pola biwakowe Sąpy, Makowo i
  Binduga-Gardyny. Zanim wyjdziesz na otwartą wodę, sprawdź prognozę wiatru.
description_en: >-
  On this route you sail across a lake and above it at the same time. Near Karnity the canal runs
  along an embankment 484 metres long, built straight over Lake Karnickie. It is the only waterway
  of its kind in Poland. The Ligowo and Zagadka guard gates, normally open, protect it.

  Beyond Lake Dauby and Kraga bay lies Jeziorak, the longest lake in the country. The trail turns
  south, passes Makowo and Wielka Żuława island, and ends among the marinas of Iława. There are no
  locks to work on the way. The forest campsites at Sąpy, Makowo and Binduga-Gardyny make good
  overnight stops. Check the wind forecast before you head out onto open water.
artwork: karnity-embankment
line:
  id: milomlyn-ilawa
stops:
  - milomlyn-port
  - milomlyn-guard-gate
  - ligowo-guard-gate
  - karnity-embankment
  - karnity-palace
  - zagadka-guard-gate
  - sapy-campsite
  - makowo-campsite
  - makowo-marina
  - binduga-gardyny-campsite
  - ilawa-skarbek-marina
  - ilawa-biskaje-marina
  - wielka-zulawa
  - ilawa-ekomarina
  - port-ilawa
  - ilawa-pod-omega-marina
  - ilawa-port-110
sources:
  - https://wkw.wloclawek.pttk.pl/kajszlor_kanelblaski.html
  - kanalelblaski.eu, art. 1545
  - https://pojezierzeilawskie.pl/wrota-2/
  - https://pojezierzeilawskie.pl/jeziorak/
  - OpenStreetMap
