//! The SOAP envelope. Elements are found by local name, because carriers differ in schema version.

use quick_xml::escape::escape;
use roxmltree::Node;

const DEFAULT_NAMESPACE: &str =
    "http://www.3gpp.org/ftp/Specs/archive/23_series/23.140/schema/REL-6-MM7-1-4";
const DEFAULT_VERSION: &str = "6.8.0";

/// What a request and its response have in common.
pub struct Transaction {
    id: String,
    namespace: String,
    version: String,
}

impl Transaction {
    pub fn new(id: String) -> Self {
        Self {
            id,
            namespace: DEFAULT_NAMESPACE.into(),
            version: DEFAULT_VERSION.into(),
        }
    }

    /// `operation` is the child of the SOAP body, such as `DeliverReq`.
    pub fn from_operation(operation: Node) -> Self {
        let root = operation.document().root();
        Self {
            id: find_text(root, "TransactionID").unwrap_or_default().into(),
            namespace: operation
                .tag_name()
                .namespace()
                .unwrap_or(DEFAULT_NAMESPACE)
                .into(),
            version: find_text(operation, "MM7Version")
                .unwrap_or(DEFAULT_VERSION)
                .into(),
        }
    }

    /// `children_xml` follows `MM7Version` and must already be escaped.
    pub fn build_operation(&self, name: &str, children_xml: &str) -> String {
        let (namespace, version) = (escape(&self.namespace), escape(&self.version));
        format!(
            r#"<{name} xmlns="{namespace}"><MM7Version>{version}</MM7Version>{children_xml}</{name}>"#
        )
    }

    pub fn build_envelope(&self, body_xml: &str) -> String {
        let (namespace, id) = (escape(&self.namespace), escape(&self.id));
        format!(
            r#"<?xml version="1.0" encoding="UTF-8"?>
<env:Envelope xmlns:env="http://schemas.xmlsoap.org/soap/envelope/">
<env:Header>
<mm7:TransactionID xmlns:mm7="{namespace}" env:mustUnderstand="1">{id}</mm7:TransactionID>
</env:Header>
<env:Body>{body_xml}</env:Body>
</env:Envelope>"#
        )
    }
}

pub fn find_element<'a, 'input>(parent: Node<'a, 'input>, name: &str) -> Option<Node<'a, 'input>> {
    parent
        .descendants()
        .find(|node| node.tag_name().name() == name)
}

/// Returns `None` when the element is absent or blank.
pub fn find_text<'a>(parent: Node<'a, '_>, name: &str) -> Option<&'a str> {
    list_texts(find_element(parent, name)?).next()
}

/// Returns the trimmed, non-blank text nodes under `parent`.
pub fn list_texts<'a>(parent: Node<'a, '_>) -> impl Iterator<Item = &'a str> {
    parent
        .descendants()
        .filter(Node::is_text)
        .filter_map(|node| node.text())
        .map(str::trim)
        .filter(|text| !text.is_empty())
}
