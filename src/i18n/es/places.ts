import type { places as english } from '../en/places';

export const places: typeof english = {
  typeAddress: 'Escribir una dirección',
  pickOnMap: 'Elegir en el mapa',
  clearText: 'Borrar el texto',
  start: {
    title: 'Punto de partida',
    from: 'Desde %{name}',
    fromDevice: 'Desde tu ubicación',
    none: 'Aún no hay punto de partida',
    device: 'Ubicación actual',
    deviceDetail: 'Donde estés al abrir Dockward',
    denied: {
      summary: 'Necesita tu permiso',
      title: 'Dockward no tiene acceso a tu ubicación',
      body: 'Permítelo en los ajustes del teléfono o usa un lugar guardado.',
    },
    unavailable: {
      summary: 'No disponible por ahora',
      title: 'No se encuentra tu ubicación',
      fromLastPosition: 'Las horas se calculan desde tu última ubicación conocida.',
      fromPlace: 'Las horas se calculan desde %{name}.',
      body: 'Comprueba que la ubicación esté activada en los ajustes del teléfono o usa un lugar guardado.',
    },
  },
  search: {
    title: 'Buscar una dirección',
    label: 'Dirección o lugar',
    placeholder: '120 Main St',
    hint: 'También puedes escribir una ciudad o una terminal, o pegar coordenadas.',
    failed: 'Búsqueda no disponible',
    matchCount: { one: '1 resultado', other: '%{count} resultados' },
    approximate: 'Aproximado: el número conocido más cercano',
    noMatches: {
      title: 'Sin resultados',
      body: 'Revisa la ortografía, prueba solo con la ciudad o elige el punto en el mapa.',
    },
    kinds: {
      street: 'Mitad de la calle',
      town: 'Ciudad o zona',
      postcode: 'Código postal',
      terminal: 'Entrada de la terminal',
      landmark: 'Punto de referencia',
      coordinates: 'Coordenadas',
    },
  },
  map: {
    hint: 'Mueve el mapa hasta dejar el marcador en tu punto de partida.',
    confirm: 'Usar este punto',
    defaultName: 'Punto marcado',
  },
  outsideRegion: {
    title: 'Demasiado lejos de los ferris',
    body: 'Dockward cubre viajes que empiezan en el estado de Washington o cerca. Elige un punto de esa zona.',
  },
  name: {
    addTitle: 'Guardar este lugar',
    renameTitle: 'Cambiar el nombre',
    label: 'Nombre',
    suggestions: 'Nombres sugeridos',
    home: 'Casa',
    work: 'Trabajo',
    saveAsStart: 'Guardar y partir de aquí',
    unsaved: 'Este nombre aún no se ha guardado',
    discard: 'Descartar',
    errors: {
      blank: 'Ponle un nombre a este lugar.',
      tooLong: 'Usa %{max} caracteres o menos.',
      duplicate: 'Ya tienes un lugar con este nombre.',
    },
  },
  list: {
    add: 'Añadir un lugar',
    saveDevice: 'Guardar la ubicación actual',
    defaultDeviceName: 'Mi lugar',
    rename: 'Cambiar el nombre de %{name}',
    delete: 'Eliminar %{name}',
    empty: {
      title: 'No hay lugares guardados',
      body: 'Guarda tu casa, tu trabajo u otro punto de partida y consulta tu probabilidad desde allí.',
    },
  },
  delete: {
    question: '¿Eliminar este lugar?',
    body: 'Los avisos que salen de aquí seguirán funcionando.',
  },
};
