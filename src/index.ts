// In this order, the database opens while the router loads.
import './text/language';
import './state/launch';
import './screens';
