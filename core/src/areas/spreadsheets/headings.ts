import { phrase, type Message } from '../../language/message';
import { foldText } from '../../values/text';

const FILLERS = /\b(de|del|do|da|of|the|el|la)\b/g;

/** "Nº de Série" and "n_serie" are the same heading. */
export const headingKey = (heading: string): string =>
  foldText(heading.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[a-z]?\$|[^a-z0-9]+/g, ' ')
    .replace(FILLERS, '')
    .replace(/\b(no|nr|nro|num|numero|number)\b/g, 'n')
    .replace(/ +/g, ' ')
    .trim();

export interface FieldRule {
  label: Message;
  /** Its label in each of the product's languages, as exports and blank sheets have it. */
  ownHeadings?: readonly string[];
  /** A sheet without this column is of no use. */
  needed?: boolean;
  /** How well a heading names the field. Zero is not at all. */
  fit(heading: string): number;
}

/** In the order in which fields get to choose their column. */
export type Vocabulary = Record<string, FieldRule>;

/** `names` are whole headings, best first. `like` takes longer headings, below all of those. */
function called(label: Message, names: string, like?: RegExp): FieldRule {
  const keys = names.split(',').map(headingKey);
  return {
    label,
    fit(heading) {
      const key = headingKey(heading);
      const whole = keys.indexOf(key);
      const rank = whole >= 0 ? whole : keys.indexOf(headingKey(heading.replace(/[([].*/, '')));
      return rank >= 0 ? 1000 - rank : like?.test(key) ? 1 : 0;
    },
  };
}

const needed = (rule: FieldRule): FieldRule => ({ ...rule, needed: true });

const PLACES = `unit, unit name, site, site name, sede, unidade, unidad, building, facility, campus, branch, school, escola,
  escuela, predio, edificio, establecimiento, filial, sucursal, location, location name, local, localizacao, ubicacion,
  localizacion, department, departamento, setor, dependencia, secretaria, lotacao, sala`;

const serial = called(
  phrase('Serial number'),
  'serial number, serial, numero de serie, serie, s/n, sn',
  /\b(serial|serie)\b/,
);

export const ASSET_COLUMNS = {
  tag: needed(
    called(
      phrase('Tag'),
      `tag, asset tag, tag number, codigo patrimonial, cod patrimonial, patrimonio, numero de patrimonio, numero patrimonial,
      tombamento, numero de tombamento, tombo, plaqueta, etiqueta, asset number, asset id, asset code, inventory number,
      numero de inventario, codigo de inventario, codigo do bem, codigo del bien, codigo de activo, barcode, bar code,
      codigo de barras, code, codigo, cod, placa, id, number`,
      /\b(tag|patrimonial|tombamento)\b/,
    ),
  ),
  name: needed(
    called(
      phrase('Name'),
      `name, asset name, item name, nome, nombre, nome do bem, nombre del bien, denominacion, denominacao, description,
      descricao, descripcion, discriminacao, especificacao, asset, bem, bien, activo, equipment, equipamento, equipo, item`,
      /\b(denomina|descri)/,
    ),
  ),
  unit: called(phrase('Unit'), PLACES, /^(unidade?|sede) (?!medida)/),
  location: called(
    phrase('Room'),
    'room, room number, sala, ambiente, oficina, location, localizacao, ubicacion, local, dependencia, setor, area',
  ),
  category: called(
    phrase('Category'),
    'category, categoria, asset type, type, tipo, class, classe, clase, group, grupo',
  ),
  status: called(
    phrase('Status'),
    'status, situacao, situacion, estado, state, condition',
    /^(estado|status|situacao) /,
  ),
  acquiredAt: called(
    phrase('Date acquired'),
    `date acquired, acquired, acquired at, acquired on, acquisition date, purchase date, date of purchase, purchased,
    data de aquisicao, data de compra, fecha de adquisicion, fecha de compra, fecha de alta, data de entrada,
    fecha de ingreso, aquisicao, adquisicion, date, data, fecha`,
    /^(data|dt|fecha) (aquis|adq|compra)/,
  ),
  value: called(
    phrase('Value'),
    `value, purchase cost, purchase price, purchase value, acquisition cost, acquisition value, valor de aquisicao,
    valor de adquisicion, valor de compra, valor, valor do bem, cost, custo, costo, coste, price, preco, precio, amount`,
    /^(value|valor|cost|price) [a-z]{3}$|^valor (aquis|adq)/,
  ),
  serial,
} satisfies Vocabulary;

const EQUIPMENT_COLUMNS = {
  name: needed(
    called(
      phrase('Name'),
      `equipment, equipment name, equipamento, equipo, nome do equipamento, nombre del equipo, name, nome, nombre, machine,
      maquina, asset name, denominacion, description, descricao, descripcion, asset, item`,
    ),
  ),
  unit: ASSET_COLUMNS.unit,
  serial,
  manufacturer: called(phrase('Manufacturer'), 'manufacturer, make, brand, fabricante, marca'),
  warrantyEnd: called(
    phrase('Warranty ends'),
    'warranty end, warranty ends, fim da garantia',
    /\b(warranty|garantia)\b/,
  ),
  interval: called(phrase('Service interval'), 'service interval', /\b(interval|fre[qc]uen|periodicidad|every\b)/),
  lastDone: called(
    phrase('Last serviced'),
    'last serviced, last service, last done',
    /\b(last (serv|maint|insp)|ultim[ao]\b)/,
  ),
} satisfies Vocabulary;

export const BUDGET_COLUMNS = {
  description: called(
    phrase('Description'),
    `description, descricao, descripcion, discriminacao, especificacao, concepto, detalle, designacao, service, servico,
    servicio, work, product, produto, producto, material, component, name, nome, nombre, item name, articulo`,
    /\b(descri|discrimina|especifica|concepto|particulars|servicos|details)/,
  ),
  qty: called(
    phrase('Quantity'),
    'qty, quantity, quantidade, cantidad, quant, qtd, qtde, qtdade, qde, cant, metrado, medicion, units, hours',
    /\b(qty|quantit|quant\b|quantidade|cantidad|qtde?\b)/,
  ),
  total: needed(
    called(
      phrase('Total'),
      `total, line total, total price, total cost, preco total, valor total, precio total, custo total, costo total,
      amount, importe, subtotal, sub total, parcial, monto, extended price, sum`,
      /\b(total|subtotal|amount|importe|parcial|extended)\b/,
    ),
  ),
  unitPrice: called(
    phrase('Unit price'),
    `unit price, unit cost, unit rate, rate, preco unitario, valor unitario, precio unitario, custo unitario,
    costo unitario, unitario, p u, pu, price, preco, precio, cost, custo, costo, valor, value`,
    /^(?!.*total).*\b(price|preco|precio|cost|custo|costo|rate|unitario|(valor|vl|vlr|v|p) unit?)\b/,
  ),
} satisfies Vocabulary;

const PEOPLE_COLUMNS = {
  email: needed(
    called(
      phrase('E-mail'),
      'e-mail, email, e-mail address, email address, mail, correo electronico, correo, correio eletronico, google account',
      /\b(e ?mails?|correo)\b/,
    ),
  ),
  surname: called(phrase('Surname'), 'surname, last name, family name, sobrenome, apelido, apellido, apellidos'),
  name: called(
    phrase('Name'),
    `full name, name, display name, nome completo, nome, nombre completo, nombre, nombres, first name, given name,
    employee name, employee, person, funcionario, servidor, colaborador, empleado`,
  ),
  role: called(
    phrase('Role'),
    'role, roles, perfil, papel, rol, access, access level, acesso, acceso, funcao, funcion, cargo, job title, position',
  ),
  units: called(
    phrase('Units'),
    `units, unidades, sites, sedes, buildings, locations, ${PLACES}`,
    /^(units?|unidades?)\b/,
  ),
} satisfies Vocabulary;

export const VOCABULARIES = {
  assets: ASSET_COLUMNS,
  equipment: EQUIPMENT_COLUMNS,
  budget: BUDGET_COLUMNS,
  people: PEOPLE_COLUMNS,
};
export type SheetKind = keyof typeof VOCABULARIES;
