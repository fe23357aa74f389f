type: water
activity: boat
name_pl: Jeziorakiem z Iławy do Zalewa
name_en: The length of Jeziorak, Iława to Zalewo
description_pl: >-
  Najdłuższe jezioro Polski od krańca do krańca, z południa na północ. Wypływasz spomiędzy iławskich
  przystani, mijasz wyspę Wielka Żuława i długą, wąską rynną docierasz do Makowa. Dalej Jeziorak
  rozlewa się szeroko między wyspami. Na zachodnim brzegu leżą letniskowe Siemiany z ekomariną,
  dobre miejsce na nocleg.

  Na północnym krańcu zaczyna się Kanał Dobrzycki, najstarszy żeglowny kanał w kraju, przekopany w
  XIV wieku. Prowadzi na jezioro Ewingi i do Zalewa, gdzie czekają gotycki kościół, wieża widokowa i
  przystań imienia Steenkego. Na trasie nie ma śluz, jest za to most w Dobrzykach, więc żeglarze
  muszą pamiętać o maszcie. Przed wypłynięciem sprawdź prognozę wiatru.
description_en: >-
  Poland’s longest lake from end to end, south to north. You leave the marinas of Iława, pass
  Wielka Żuława island and follow a long, narrow reach to Makowo. Beyond it Jeziorak spreads wide
  among islands. The summer village of Siemiany, on the west shore, has a marina and makes a good
  overnight stop.

  At the northern tip begins the Dobrzycki Canal, the oldest navigable canal in the country, dug in
  the 14th century. It leads to Lake Ewingi and Zalewo, with its Gothic church, observation tower
  and a marina named after Steenke. There are no locks, but there is a bridge at Dobrzyki, so
  sailors must mind their masts. Check the wind forecast before you cast off.
artwork: lake-jeziorak
line:
  id: ilawa-zalewo
stops:
  - ilawa-port-110
  - ilawa-pod-omega-marina
  - port-ilawa
  - ilawa-ekomarina
  - wielka-zulawa
  - ilawa-biskaje-marina
  - ilawa-skarbek-marina
  - binduga-gardyny-campsite
  - makowo-marina
  - makowo-campsite
  - lake-jeziorak
  - siemiany-ekomarina
  - dobrzyki-church
  - dobrzycki-canal
  - zalewo-tower
  - zalewo-ekomarina
sources:
  - https://pojezierzeilawskie.pl/jeziorak/
  - https://dobrzyki.pl/dobrzyki/113.html
  - https://navicula.org.pl/365-marina-im-georga-jacoba-steenke
  - https://petlazulawska.pl/2023/04/25/komunikat-nawigacyjny-nr-12-2023/
  - OpenStreetMap
