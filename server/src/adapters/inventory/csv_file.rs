//! Reads a number inventory as a spreadsheet saves it.

use std::{borrow::Cow, collections::BTreeMap};

use anyhow::{Context, bail, ensure};
use csv::{ReaderBuilder, StringRecord};
use encoding_rs::{UTF_8, WINDOWS_1252};

use super::InventoryEntry;
use crate::{
    phone::{Country, E164},
    text::{fold_for_search, normalize_line},
};

const DELIMITERS: [u8; 3] = *b",;\t";
const NUMBER_HEADERS: [&str; 5] = ["number", "phonenumber", "phone", "e164", "did"];
const CITY_HEADERS: [&str; 3] = ["city", "locality", "ratecenter"];
const REGION_HEADERS: [&str; 3] = ["region", "state", "province"];
const MAX_REPORTED_ERROR_COUNT: usize = 20;

struct Columns {
    number: usize,
    city: Option<usize>,
    region: Option<usize>,
}

/// Fails, naming the rows, if any number is invalid. A repeated number keeps its last row.
pub fn parse_inventory_file(
    content: &[u8],
    default_country: Country,
) -> anyhow::Result<Vec<InventoryEntry>> {
    let text = decode_text(content);
    let (columns, rows) = DELIMITERS
        .into_iter()
        .find_map(|delimiter| read_table(&text, delimiter))
        .with_context(|| {
            format!(
                "no header row has a column named {}",
                NUMBER_HEADERS.join(", ")
            )
        })?;

    let (mut entries, mut errors) = (BTreeMap::new(), Vec::new());
    for (row_number, row) in rows {
        match parse_row(&row, &columns, default_country) {
            Ok(entry) => drop(entries.insert(entry.e164.clone(), entry)),
            Err(error) => errors.push(format!("row {row_number}: {error}")),
        }
    }
    if !errors.is_empty() {
        let error_count = errors.len();
        errors.truncate(MAX_REPORTED_ERROR_COUNT);
        bail!(
            "nothing was imported; invalid rows: {error_count}\n{}",
            errors.join("\n")
        );
    }
    Ok(entries.into_values().collect())
}

/// A byte order mark decides; without one, Excel on Windows writes code page 1252.
fn decode_text(content: &[u8]) -> Cow<'_, str> {
    let encoding = if str::from_utf8(content).is_ok() {
        UTF_8
    } else {
        WINDOWS_1252
    };
    encoding.decode(content).0
}

/// Returns the columns and the numbered, non-blank rows below the header.
fn read_table(text: &str, delimiter: u8) -> Option<(Columns, Vec<(usize, StringRecord)>)> {
    let reader = ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());
    // A flexible reader of valid UTF-8 yields no errors.
    let mut rows = (1..)
        .zip(reader.into_records().flatten())
        .filter(|(_, row)| !row.as_slice().trim().is_empty());
    let columns = rows.find_map(|(_, row)| find_columns(&row))?;
    Some((columns, rows.collect()))
}

fn find_columns(header: &StringRecord) -> Option<Columns> {
    let names: Vec<String> = header
        .iter()
        .map(|name| {
            fold_for_search(name).replace(|character: char| !character.is_alphanumeric(), "")
        })
        .collect();
    let find_column = |accepted_names: &[&str]| {
        names
            .iter()
            .position(|name| accepted_names.contains(&name.as_str()))
    };
    Some(Columns {
        number: find_column(&NUMBER_HEADERS)?,
        city: find_column(&CITY_HEADERS),
        region: find_column(&REGION_HEADERS),
    })
}

fn parse_row(
    row: &StringRecord,
    columns: &Columns,
    default_country: Country,
) -> anyhow::Result<InventoryEntry> {
    let e164 = parse_number_cell(row.get(columns.number).unwrap_or_default(), default_country)?;
    let locality_parts: Vec<String> = [columns.city, columns.region]
        .into_iter()
        .filter_map(|index| row.get(index?))
        .map(normalize_line)
        .filter(|part| !part.is_empty())
        .collect();
    let locality = locality_parts.join(", ");
    Ok(InventoryEntry {
        country: e164.find_country().unwrap_or(default_country).to_string(),
        national_number: e164.get_national_number(),
        search_text: fold_for_search(&locality),
        locality,
        e164,
    })
}

fn parse_number_cell(cell: &str, default_country: Country) -> anyhow::Result<E164> {
    let cell = cell.trim();
    ensure!(
        !cell.to_uppercase().contains("E+"),
        "{cell:?} lost digits to scientific notation; format the column as text"
    );
    // A numeric column can be saved with decimal places.
    let digits = [".00", ".0", ",00"]
        .into_iter()
        .find_map(|suffix| cell.strip_suffix(suffix));
    Ok(E164::parse_typed(digits.unwrap_or(cell), default_country)?)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::adapters::property_tests::build_seeded_config;

    const CLEAN_FILE: &str = "number,city,region\n+15145552000,Montréal,QC\n";

    fn parse_in_us(content: impl AsRef<[u8]>) -> anyhow::Result<Vec<InventoryEntry>> {
        parse_inventory_file(content.as_ref(), Country::US)
    }

    #[test]
    fn entry_gets_the_country_of_its_number() {
        let entries = parse_in_us(CLEAN_FILE).unwrap();

        assert_eq!(
            (entries[0].country.as_str(), entries[0].locality.as_str()),
            ("CA", "Montréal, QC")
        );
    }

    #[test]
    fn every_spreadsheet_layout_gives_the_clean_entries() {
        for content in [
            "\u{feff}Phone Number;City;State\r\n(514) 555-2000;Montréal;QC\r\n;;\r\n",
            "sep=,\nRegion,CITY,Notes,DID\nQC,\"Montréal\",x,15145552000",
            "E.164\tcity\tprovince\n'+15145552000\t Montréal \tQC\n",
            "number,city,region\r=\"5145552000\",Montréal,QC\r5145552000.00,Montréal,QC\r",
        ] {
            assert_eq!(
                parse_in_us(content).unwrap(),
                parse_in_us(CLEAN_FILE).unwrap(),
                "{content:?}"
            );
        }
    }

    #[test]
    fn every_spreadsheet_encoding_gives_the_clean_entries() {
        let utf_16: Vec<u8> = format!("\u{feff}{CLEAN_FILE}")
            .encode_utf16()
            .flat_map(u16::to_le_bytes)
            .collect();

        for content in [utf_16, WINDOWS_1252.encode(CLEAN_FILE).0.into_owned()] {
            assert_eq!(
                parse_in_us(content).unwrap(),
                parse_in_us(CLEAN_FILE).unwrap()
            );
        }
    }

    #[test]
    fn scientific_notation_is_refused_with_its_row() {
        let error = parse_in_us("number\n4155552000\n1.41556E+10\n").unwrap_err();

        assert!(
            error
                .to_string()
                .contains("row 3: \"1.41556E+10\" lost digits"),
            "{error}"
        );
    }

    #[test]
    fn file_without_a_header_is_refused() {
        assert!(
            parse_in_us("4155552000,San Francisco,CA\n")
                .unwrap_err()
                .to_string()
                .starts_with("no header row")
        );
    }

    proptest! {
        #![proptest_config(build_seeded_config())]

        #[test]
        fn any_rows_give_entries_or_a_row_error(rows: Vec<u8>) {
            if let Err(error) = parse_in_us([b"number,city\n".as_slice(), &rows].concat()) {
                prop_assert!(error.to_string().starts_with("nothing was imported"));
            }
        }
    }
}
