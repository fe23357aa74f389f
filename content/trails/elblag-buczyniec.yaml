type: water
activity: boat
name_pl: Szlak pochylni z Elbląga do Buczyńca
name_en: Five inclined planes, Elbląg to Buczyniec
description_pl: >-
  Najsłynniejszy odcinek kanału zaczyna się niepozornie, przy bulwarze elbląskiej starówki. Rzeka
  wyprowadza z miasta na płytkie jezioro Druzno, rezerwat pełen trzcin i ptaków. Potem woda się
  kończy, a podróż trwa dalej: łódź osiada na wózku i jedzie po szynach pod górę, przez trawę. I
  tak pięć razy, w sumie 99,5 metra wzwyż na niespełna dziesięciu kilometrach.

  Na każdą pochylnię zarezerwuj od kwadransa do pół godziny. Wózki zabierają jednostki o długości
  do 26,8 metra i szerokości do 3,35 metra (2,6 metra przy dnie). Na Druznie trzymaj się toru
  wodnego, a przed wypłynięciem sprawdź godziny pracy pochylni w komunikatach Wód Polskich. Nie
  masz własnej łodzi? Tą samą trasą pływają statki pasażerskie.
description_en: >-
  The canal’s most famous stretch begins quietly, at the quay of Elbląg’s Old Town. The river
  leads out to shallow Lake Druzno, a reserve full of reeds and birds. Then the water runs out and
  the journey carries on: your boat settles onto a carriage and rides uphill on rails, across the
  grass. It does so five times, climbing 99.5 metres in less than ten kilometres.

  Allow 15 to 30 minutes for each plane. The carriages take boats up to 26.8 metres long and 3.35
  metres wide (2.6 metres at the bottom). Keep to the fairway on Druzno, and check the planes’
  working hours with Wody Polskie, the waterway authority, before you leave. No boat of your own?
  Passenger ships sail the same route.
artwork: buczyniec-plane
line:
  id: elblag-ostroda
  from: elblag-port
  to: buczyniec-port
stops:
  - elblag-port
  - elblag-campsite
  - truso
  - lake-druzno
  - caluny-plane
  - jelenie-plane
  - olesnica-plane
  - katy-plane
  - buczyniec-campsite
  - buczyniec-plane
  - buczyniec-history-room
  - buczyniec-port
sources:
  - https://oberlandkanal.info.pl/parametry-odcinka-pochylniowego
  - https://variustur.pl/turystyka-przyjazdowa/kanal-elblaski/
  - portel.pl, art. 119035
  - https://odtur.pl/atrakcje/elblag-rejsy-statkiem-po-kanale-elblaskim-elblag-buczyniec-53066.html
  - OpenStreetMap
