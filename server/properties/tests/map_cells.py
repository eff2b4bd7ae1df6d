from properties.map_cells import rebuild_map_cells
from properties.models import MapCell


def read_map_cells():
    return {
        cell.pk: (cell.property_count, round(cell.lat_sum, 6), round(cell.lng_sum, 6))
        for cell in MapCell.objects.filter(property_count__gt=0)
    }


def recount_map_cells():
    rebuild_map_cells()
    return read_map_cells()
