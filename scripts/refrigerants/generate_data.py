"""Generate the bundled refrigerant properties and saturation tables. See docs/refrigerants.md."""
import argparse
import bisect
import json
import re
from decimal import Decimal
from pathlib import Path

from refrigerant_definitions import COMPONENTS, COMPOSITIONS, REFRIGERANTS
from saturation_curves import compute_table, load_model_data

OUTPUT_DIRECTORY = Path(__file__).resolve().parents[2] / "src/domain/refrigerants/data"
STANDARD_PRESSURE_BAR = 1.01325


def interpolate_row_index(pressures_bar, pressure_bar):
    index = bisect.bisect(pressures_bar, pressure_bar) - 1
    return index + (pressure_bar - pressures_bar[index]) / (pressures_bar[index + 1] - pressures_bar[index])


def compute_glide_k(table):
    """Return the dew temperature minus the bubble temperature at standard pressure."""
    if "bubbleBar" not in table:
        return 0
    return round(interpolate_row_index(table["dewBar"], STANDARD_PRESSURE_BAR)
                 - interpolate_row_index(table["bubbleBar"], STANDARD_PRESSURE_BAR), 1)


def select_category(composition, legal_category):
    return {code: mass_percent for code, mass_percent in composition.items()
            if COMPONENTS[code]["legal_category"] == legal_category}


def compute_gwp(composition):
    return float(sum(Decimal(COMPONENTS[code]["gwp"]) * mass_percent for code, mass_percent in composition.items()) / 100)


def compute_mass_fraction(composition):
    return float(sum(composition.values()) / 100)


def build_properties(table):
    code = table["code"]
    composition = COMPOSITIONS[code]
    critical_temperature_c = REFRIGERANTS[code]["critical_temperature_c"]
    glide_k = compute_glide_k(table)
    return {
        "code": code,
        "safetyClass": REFRIGERANTS[code]["safety_class"],
        "gwp": compute_gwp(composition),
        "glide": glide_k > 0,
        "glideK": glide_k,
        "criticalTemperatureC": float(critical_temperature_c) if critical_temperature_c else None,
        "composition": [{"code": component, "massPercent": float(mass_percent)}
                        for component, mass_percent in composition.items()],
        "hfcGwp": compute_gwp(select_category(composition, "annex_i")),
        "hfoMassFraction": compute_mass_fraction(select_category(composition, "annex_ii_section_1")),
        "ozoneDepletingMassFraction": compute_mass_fraction(select_category(composition, "ozone_depleting")),
    }


def get_sort_key(code):
    return int(re.search(r"\d+", code).group()), code


def write_records(file_name, records):
    """Write one record a line, so that a diff shows which refrigerants changed."""
    lines = ",\n".join(json.dumps(record, separators=(",", ":")) for record in records)
    (OUTPUT_DIRECTORY / file_name).write_text(f"[\n{lines}\n]\n")


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path, help="directory with the CoolProp 8.0.0 data files")
    load_model_data(parser.parse_args().data_directory)
    tables = [compute_table(code) for code in sorted(REFRIGERANTS, key=get_sort_key)]
    write_records("saturationTables.json", tables)
    write_records("properties.json", map(build_properties, tables))


if __name__ == "__main__":
    main()
