# The demo’s category tree, in display order. A child without a `family` takes its parent’s.
- slug: cuisine
  name: Cuisine
  nameAr: المطبخ
  iconKey: cooking
  family: equipment
  children:
    - slug: fours
      name: Fours
      nameAr: الأفران
      iconKey: cooking
      family: oven
      children:
        - { slug: fours-mixtes, name: Fours mixtes, nameAr: أفران مختلطة, iconKey: cooking }
        - slug: fours-a-convection
          name: Fours à convection
          nameAr: أفران بالهواء الساخن
          iconKey: cooking
        - {
            slug: fours-a-pizza,
            name: Fours à pizza,
            nameAr: أفران البيتزا,
            iconKey: cooking,
            family: pizza_oven,
          }
        - { slug: fours-a-sole, name: Fours à sole, nameAr: أفران المخابز, iconKey: cooking }
        - slug: micro-ondes
          name: Micro-ondes
          nameAr: أفران الميكروويف
          iconKey: cooking
          family: equipment
    - slug: fourneaux
      name: Fourneaux et réchauds
      nameAr: المواقد
      iconKey: cooking
      family: range
    - { slug: friteuses, name: Friteuses, nameAr: المقالي, iconKey: cooking, family: fryer }
    - { slug: grills, name: Grills et snack, nameAr: الشوايات والوجبات الخفيفة, iconKey: cooking }
    - { slug: maintien-au-chaud, name: Maintien au chaud, nameAr: حفظ الحرارة, iconKey: cooking }
    - { slug: ventilation, name: Ventilation, nameAr: التهوية, iconKey: cooking }
    - slug: boulangerie
      name: Boulangerie et pâtisserie
      nameAr: المخبزة والحلويات
      iconKey: cooking
      children:
        - { slug: petrins, name: Pétrins, nameAr: العجانات, iconKey: cooking, family: dough_mixer }
        - slug: batteurs-laminoirs
          name: Batteurs et laminoirs
          nameAr: الخفاقات وآلات فرد العجين
          iconKey: cooking
    - { slug: preparation, name: Préparation, nameAr: التحضير, iconKey: cooking }
    - slug: ustensiles
      name: Batterie de cuisine
      nameAr: أواني الطبخ
      iconKey: cooking
      family: tableware
- slug: froid
  name: Froid
  nameAr: التبريد
  iconKey: cold
  family: fridge
  children:
    - slug: armoires-refrigerees
      name: Armoires réfrigérées
      nameAr: الثلاجات العمودية
      iconKey: cold
    - slug: tables-refrigerees
      name: Tables réfrigérées
      nameAr: الطاولات المبردة
      iconKey: cold
    - { slug: vitrines, name: Vitrines, nameAr: واجهات العرض, iconKey: cold }
    - { slug: congelateurs, name: Congélateurs, nameAr: المجمدات, iconKey: cold }
    - slug: machines-a-glacons
      name: Machines à glaçons
      nameAr: آلات الثلج
      iconKey: cold
      family: ice_maker
    - slug: chambres-froides
      name: Chambres froides et cellules
      nameAr: غرف التبريد والتبريد السريع
      iconKey: cold
- slug: cafe-bar
  name: Café et bar
  nameAr: المقهى
  iconKey: coffee
  family: equipment
  children:
    - slug: machines-espresso
      name: Machines espresso
      nameAr: آلات الإسبريسو
      iconKey: coffee
      family: espresso_machine
    - { slug: moulins, name: Moulins à café, nameAr: مطاحن البن, iconKey: coffee, family: grinder }
    - slug: boissons-chaudes
      name: Boissons chaudes
      nameAr: المشروبات الساخنة
      iconKey: coffee
    - slug: jus
      name: Jus et boissons fraîches
      nameAr: العصائر والمشروبات الباردة
      iconKey: coffee
    - {
        slug: traitement-eau,
        name: Traitement de l’eau,
        nameAr: معالجة الماء,
        iconKey: coffee,
        family: hygiene,
      }
    - slug: accessoires-barista
      name: Accessoires barista
      nameAr: لوازم الباريستا
      iconKey: coffee
      family: tableware
- slug: mobilier
  name: Mobilier
  nameAr: الأثاث
  iconKey: furniture
  family: furniture
  children:
    - { slug: chaises, name: Chaises et tabourets, nameAr: الكراسي, iconKey: furniture }
    - { slug: tables, name: Tables, nameAr: الطاولات, iconKey: furniture }
    - { slug: banquettes, name: Banquettes, nameAr: الأرائك, iconKey: furniture }
    - {
        slug: exterieur,
        name: Ombrage et chauffage,
        nameAr: التظليل والتدفئة,
        iconKey: furniture,
        family: fixture,
      }
    - slug: mobilier-inox
      name: Inox et rangement
      nameAr: الإينوكس والتخزين
      iconKey: furniture
      family: fixture
- slug: vaisselle
  name: Vaisselle
  nameAr: الأواني
  iconKey: tableware
  family: tableware
  children:
    - { slug: assiettes, name: Assiettes et bols, nameAr: الصحون والزلايف, iconKey: tableware }
    - slug: service-marocain
      name: Service marocain
      nameAr: أواني التقديم المغربية
      iconKey: tableware
    - { slug: verrerie, name: Verrerie, nameAr: الكؤوس والأباريق, iconKey: tableware }
    - { slug: tasses, name: Tasses, nameAr: الفناجين, iconKey: tableware }
    - { slug: couverts, name: Couverts, nameAr: أدوات المائدة, iconKey: tableware }
    - slug: service-buffet
      name: Service et buffet
      nameAr: التقديم والبوفيه
      iconKey: tableware
- slug: hygiene
  name: Hygiène
  nameAr: النظافة
  iconKey: hygiene
  family: hygiene
  children:
    - slug: lave-vaisselle
      name: Lave-vaisselle
      nameAr: غسالات الأواني
      iconKey: hygiene
      family: dishwasher
    - slug: plonges
      name: Plonges et lave-mains
      nameAr: الأحواض والمغاسل
      iconKey: hygiene
      family: fixture
    - slug: produits-entretien
      name: Produits d’entretien
      nameAr: مواد التنظيف
      iconKey: hygiene
    - slug: materiel-nettoyage
      name: Nettoyage et déchets
      nameAr: معدات التنظيف والنفايات
      iconKey: hygiene
    - slug: anti-insectes
      name: Anti-insectes
      nameAr: مكافحة الحشرات
      iconKey: hygiene
      family: equipment
- slug: consommables
  name: Jetables
  nameAr: المستهلكات
  iconKey: consumables
  family: disposable
  children:
    - slug: gobelets-pailles
      name: Gobelets et pailles
      nameAr: الأكواب والمصاصات
      iconKey: consumables
    - { slug: serviettes, name: Serviettes, nameAr: المناديل, iconKey: consumables }
    - { slug: emballages, name: Emballages à emporter, nameAr: التغليف, iconKey: consumables }
    - slug: conservation
      name: Films et barquettes
      nameAr: أغشية وعلب الحفظ
      iconKey: consumables
    - { slug: protection, name: Protection, nameAr: الوقاية, iconKey: consumables }
- slug: pieces
  name: Pièces
  nameAr: قطع الغيار
  iconKey: parts
  family: spare_part
  children:
    - { slug: joints, name: Joints, nameAr: الجوانات, iconKey: parts }
    - slug: resistances-thermostats
      name: Résistances et thermostats
      nameAr: المقاومات ومنظمات الحرارة
      iconKey: parts
    - { slug: pompes-moteurs, name: Pompes et moteurs, nameAr: المضخات والمحركات, iconKey: parts }
    - { slug: pieces-usure, name: Pièces d’usure, nameAr: قطع الاستبدال الدوري, iconKey: parts }
