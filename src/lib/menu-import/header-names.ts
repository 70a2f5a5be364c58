// To support another vendor or language, add its headers here, as `normalizeHeader` returns them.

/** If several columns match one role, the one whose header is listed first is preferred. */
export const HEADER_NAMES = {
  name: 'itemname name menuitem dishname dish productname item product title drink nombre articulo producto plato gericht artikel artikelname bezeichnung nom plat produit nome piatto',
  price:
    'price baseprice itemprice menuprice sellingprice unitprice regularprice variantprice prices precio preis prix prezzo preco prijs pris',
  category:
    'category categoryname reportingcategory categories menugroup section course group categoria kategorie warengruppe categorie',
  description:
    'description itemdescription desc details bodyhtml body descripcion beschreibung descrizione ingredients zutaten',
  size: 'size variationname variation variant variantoption option1value option2value option3value opcion1valor opcion2valor opcion3valor tamano grosse taille',
  dietaryTags: 'dietarytags dietary diet diets dietaryinfo',
  allergens: 'allergens allergen allergies alergenos allergene allergenes allergeni',
  available: 'available availability instock disponible verfugbar',
  shown:
    'availableforsale disponiblesparalaventa squareonlineitemvisibility visibility visible status active published sellable',
  hidden: 'hidden hide',
  skip: 'archived modifier',
};

/** A column with one of these headers holds the price of that size. */
export const SIZE_NAMES =
  'small medium large regular s m l xl half full whole halfpint pint glass bottle carafe pitcher single double slice cup bowl klein mittel gross pequeno mediano grande petit moyen grand';
