# Invented sellers and service providers. The first city is the vendor’s base.
# The RIBs have valid check digits and start with 999, so that none is a real account.
- slug: saiss-equipement
  name: Saïss Équipement
  kind: both
  cities:
    [fes, meknes, rabat, casablanca, sale, kenitra, temara, sefrou, taza, ifrane, azrou, khemisset]
  deliversEverywhere: false
  deliveryFeeMad: '250.00'
  freeDeliveryFromMad: '15000.00'
  rib: '999213104987252112988896'
  rating: 4.7
- slug: anfa-cuisines-pro
  name: Anfa Cuisines Pro
  kind: seller
  cities:
    [
      casablanca,
      mohammedia,
      rabat,
      sale,
      temara,
      kenitra,
      fes,
      meknes,
      marrakech,
      tanger,
      el-jadida,
      settat,
      berrechid,
      bouskoura,
      dar-bouazza,
    ]
  deliversEverywhere: false
  deliveryFeeMad: '350.00'
  freeDeliveryFromMad: '20000.00'
  rib: '999136788066514098539508'
  rating: 4.5
- slug: souss-chr
  name: Souss CHR
  kind: seller
  cities:
    [
      agadir,
      inezgane,
      ait-melloul,
      dcheira-el-jihadia,
      taroudant,
      tiznit,
      taghazout,
      essaouira,
      marrakech,
      guelmim,
      laayoune,
      dakhla,
    ]
  deliversEverywhere: false
  deliveryFeeMad: '200.00'
  freeDeliveryFromMad: '10000.00'
  rib: '999885454138006254391413'
  rating: 4.3
- slug: comptoir-chaouia-chr
  name: Comptoir Chaouia CHR
  kind: seller
  cities: [casablanca]
  deliversEverywhere: true
  deliveryFeeMad: '450.00'
  rib: '999262373591027623140631'
  rating: 4.2
- slug: detroit-horeca
  name: Détroit Horeca
  kind: seller
  cities:
    [
      tanger,
      tetouan,
      martil,
      mdiq,
      fnideq,
      asilah,
      larache,
      chefchaouen,
      al-hoceima,
      kenitra,
      rabat,
      casablanca,
    ]
  deliversEverywhere: false
  deliveryFeeMad: '300.00'
  freeDeliveryFromMad: '12000.00'
  rib: '999897902974968214139326'
  rating: 4.4
- slug: haouz-pro-cuisine
  name: Haouz Pro Cuisine
  kind: both
  cities: [marrakech, essaouira, safi, ouarzazate, ben-guerir, beni-mellal, agadir, casablanca]
  deliversEverywhere: false
  deliveryFeeMad: '280.00'
  freeDeliveryFromMad: '18000.00'
  rib: '999001732094200161042959'
  rating: 4.1
- slug: bouregreg-froid
  name: Bouregreg Froid
  kind: both
  cities: [rabat, sale, temara, skhirat, kenitra, casablanca, mohammedia, meknes, fes, tanger]
  deliversEverywhere: false
  deliveryFeeMad: '400.00'
  freeDeliveryFromMad: '25000.00'
  rib: '999157494240428840222225'
  rating: 4.6
- slug: oriental-inox
  name: Oriental Inox
  kind: seller
  cities: [oujda, berkane, nador, saidia, taourirt, guercif, taza, fes]
  deliversEverywhere: false
  deliveryFeeMad: '320.00'
  rating: 3.9
- slug: barista-zellige
  name: Barista Zellige
  kind: both
  cities: [casablanca]
  deliversEverywhere: true
  deliveryFeeMad: '90.00'
  freeDeliveryFromMad: '3000.00'
  rib: '999810959496774028893651'
  rating: 4.8
- slug: mobilier-maamora
  name: Mobilier Maâmora
  kind: seller
  cities: [kenitra]
  deliversEverywhere: true
  deliveryFeeMad: '500.00'
  freeDeliveryFromMad: '20000.00'
  rib: '999768566299099608196081'
  rating: 4.3
- slug: arts-de-la-table-zalagh
  name: Arts de la Table Zalagh
  kind: seller
  cities: [fes]
  deliversEverywhere: true
  deliveryFeeMad: '60.00'
  freeDeliveryFromMad: '2000.00'
  rib: '999165792090818785826374'
  rating: 4.6
- slug: nakaa-hygiene
  name: Nakaa Hygiène
  kind: seller
  cities:
    [
      casablanca,
      mohammedia,
      bouskoura,
      rabat,
      sale,
      temara,
      kenitra,
      fes,
      meknes,
      marrakech,
      tanger,
      el-jadida,
    ]
  deliversEverywhere: false
  deliveryFeeMad: '45.00'
  freeDeliveryFromMad: '800.00'
  rib: '999874500548613750880544'
  rating: 4.4
- slug: emballages-zenata
  name: Emballages Zenata
  kind: seller
  cities: [mohammedia]
  deliversEverywhere: true
  deliveryFeeMad: '55.00'
  freeDeliveryFromMad: '1200.00'
- slug: pieces-express-tadla
  name: Pièces Express Tadla
  kind: seller
  cities: [beni-mellal]
  deliversEverywhere: true
  deliveryFeeMad: '49.00'
  freeDeliveryFromMad: '1500.00'
  rib: '999373249016854870813854'
  rating: 4.5
- slug: cabinet-mizane-conseil
  name: Cabinet Mizane Conseil
  kind: service
  cities: [casablanca, rabat, fes, marrakech]
  deliversEverywhere: false
  deliveryFeeMad: '0.00'
  rating: 4.7
- slug: salama-qualite
  name: Salama Qualité
  kind: service
  cities: [rabat, casablanca, kenitra, tanger]
  deliversEverywhere: false
  deliveryFeeMad: '0.00'
  rating: 4.5
- slug: tarkib-services
  name: Tarkib Services
  kind: service
  cities: [casablanca, mohammedia, rabat, el-jadida]
  deliversEverywhere: false
  deliveryFeeMad: '0.00'
  rating: 4.3
- slug: atelier-tadelakt-agencement
  name: Atelier Tadelakt Agencement
  kind: service
  cities: [marrakech, casablanca, essaouira, agadir]
  deliversEverywhere: false
  deliveryFeeMad: '0.00'
  rating: 4.6
- slug: bounyane-travaux
  name: Bounyane Travaux
  kind: service
  cities: [tanger, tetouan, rabat, fes]
  deliversEverywhere: false
  deliveryFeeMad: '0.00'
- slug: diafa-location
  name: Diafa Location
  kind: service
  cities: [casablanca, rabat, marrakech]
  deliversEverywhere: false
  deliveryFeeMad: '0.00'
  rating: 4.4
- slug: sanad-financement-pro
  name: Sanad Financement Pro
  kind: service
  cities: [casablanca, rabat, fes, tanger, marrakech, agadir]
  deliversEverywhere: false
  deliveryFeeMad: '0.00'
- slug: enseignes-argane
  name: Enseignes Argane
  kind: service
  cities: [casablanca, rabat, tanger, marrakech]
  deliversEverywhere: false
  deliveryFeeMad: '0.00'
  rating: 4.1
- slug: brigade-recrutement
  name: Brigade Recrutement
  kind: service
  cities: [marrakech, casablanca, agadir, fes]
  deliversEverywhere: false
  deliveryFeeMad: '0.00'
  rating: 4.2
- slug: sarout-transactions
  name: Sarout Transactions
  kind: service
  cities: [casablanca, rabat, fes, marrakech, essaouira]
  deliversEverywhere: false
  deliveryFeeMad: '0.00'
  rating: 4.0
- slug: seconde-toque
  name: Seconde Toque
  kind: service
  cities: [casablanca, rabat, meknes]
  deliversEverywhere: false
  deliveryFeeMad: '0.00'
  rating: 4.2
