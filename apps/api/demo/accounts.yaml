# The demo's accounts. The businesses and numbers are invented.
- email: buyer@demo.test
  profile:
    fullName: Responsable des achats
    businessName: Café Médina
    businessType: cafe
    city: fes
    phone: 06 00 00 00 01
    ice: '001234567000062'
  addresses:
    - label: Café Médina
      line: 14, rue Talaa Sghira, Bab Boujloud
      city: fes
      directions: Ruelle piétonne. Décharger à Bab Boujloud avant 10 h.
      contactName: Chef de salle
      contactPhone: 06 00 00 00 02
      premises: { supply: single_phase, amperes: 16, gas: butane, doorMm: 800 }
    - label: Laboratoire de Meknès
      line: Lot 27, zone industrielle Sidi Bouzekri
      city: meknes
      directions: Quai de livraison à l’arrière du bâtiment.
      premises: { supply: three_phase, amperes: 63, gas: propane, doorMm: 1400 }
- email: vendor@demo.test
  vendor: Saïss Équipement
  profile:
    fullName: Service commercial
    businessName: Saïss Équipement
    businessType: other
    city: fes
    phone: 06 00 00 00 03
  addresses:
    - { label: Dépôt, line: 'Lot 8, quartier industriel Sidi Brahim', city: fes }
- email: admin@demo.test
  isAdmin: true
  profile:
    fullName: Gestion du catalogue
    businessName: Administration
    businessType: other
    city: casablanca
    phone: 06 00 00 00 04
  addresses:
    - { label: Bureau, line: '5, rue des Orangers', city: casablanca }
